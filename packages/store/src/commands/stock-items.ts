import { exact, type StockItem, stockOnHand } from '@baker/domain';
import type { CommandContext } from '../context';
import { readByName, readChildren, readRecord } from '../records/read';
import { refreshStockLevel } from '../records/stock-cache';
import { instantAfter, writeRecord, writeTombstone } from '../records/write';

export interface StockItemDraft {
  item: StockItem;
  /** A fresh count. Leave it out to keep what is on hand. */
  onHand?: string;
}

async function writeCount(
  context: CommandContext,
  stockItemId: string,
  quantity: string,
  unitChanged: boolean,
): Promise<void> {
  const moves = await readChildren(context, 'stockMoves', [stockItemId]);
  const current = stockOnHand(moves);
  if (current !== undefined && exact(current).equals(quantity) && !unitChanged) return;
  // After every move that the baker has seen, or a clock put back would bury the count.
  const createdAt = moves.reduce((latest, move) => instantAfter(move.createdAt, latest), context.moment.now);
  await writeRecord(context, 'stockMoves', {
    id: context.newId(),
    stockItemId,
    kind: 'count',
    quantity,
    createdAt,
  });
}

export async function saveStockItem(
  context: CommandContext,
  { item, onHand }: StockItemDraft,
): Promise<void> {
  const earlier = await readRecord(context, 'stockItems', item.id);
  await writeRecord(context, 'stockItems', item);
  if (onHand !== undefined) await writeCount(context, item.id, onHand, earlier?.unit !== item.unit);
  await refreshStockLevel(context, item.id);
}

/** Deletes the item unless recipes use it, and names those that do. */
export async function deleteStockItem(context: CommandContext, id: string): Promise<{ usedIn: string[] }> {
  const usedIn = (await readByName(context, 'recipes'))
    .filter((recipe) => recipe.ingredients.some((row) => row.stockItemId === id))
    .map((recipe) => recipe.name);
  if (usedIn.length > 0) return { usedIn };
  await writeTombstone(context, 'stockItems', id);
  await refreshStockLevel(context, id);
  return { usedIn };
}
