import { isLowStock, stockOnHand, type StockItem } from '@baker/domain';
import type { QueryContext } from '../context';
import { putRows } from '../database/put-rows';
import { groupBy } from './group';
import { readChildren, readRecords } from './read';

export interface StockLevel {
  item: StockItem;
  onHand?: string;
  low: boolean;
}

/** From the items' own counts and adjustments, not from the cache. */
async function levelsOf(context: QueryContext, ids: readonly string[]): Promise<StockLevel[]> {
  const items = await readRecords(context, 'stockItems', ids);
  const moves = groupBy(await readChildren(context, 'stockMoves', ids), (move) => move.stockItemId);
  return items.map((item) => {
    const onHand = stockOnHand(moves.get(item.id) ?? [], item);
    return { item, onHand, low: isLowStock(item, onHand) };
  });
}

export async function stockLevel(context: QueryContext, id: string): Promise<StockLevel | null> {
  return (await levelsOf(context, [id]))[0] ?? null;
}

/** Derives items' cached levels afresh. Call it after any write to them or their moves. */
export async function refreshStockLevel(context: QueryContext, ...ids: string[]): Promise<void> {
  const { db } = context;
  const kept = (await levelsOf(context, ids)).filter(({ item }) => item.deletedAt === undefined);
  await db.deleteFrom('stockLevels').where('id', 'in', ids).execute();
  await putRows(
    db,
    'stockLevels',
    kept.map(({ item, onHand, low }) => ({ id: item.id, onHand: onHand ?? null, low: low ? 1 : 0 })),
  );
}
