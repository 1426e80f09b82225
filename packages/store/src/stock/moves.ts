import { Refusal, type StockItem, type StockMove, stockOnHand } from '@baker/domain';
import type { CommandContext } from '../context';
import { readChildren, readLiveRecord, readRecord } from '../records/read';
import { instantAfter, writeRecord } from '../records/write';

/** After every move that the baker has seen, or a clock put back would bury what comes next. */
export function instantAfterMoves({ serverNow }: CommandContext, moves: readonly StockMove[]): string {
  return moves.reduce((latest, move) => instantAfter(move.createdAt, latest), serverNow);
}

export async function requireStockItem(context: CommandContext, id: string): Promise<StockItem> {
  const item = await readLiveRecord(context, 'stockItems', id);
  if (!item) throw new Refusal('stock-item-deleted');
  return item;
}

/** Records a count or an adjustment, once for its id. The caller refreshes the item's level. */
export async function writeMove(context: CommandContext, move: Omit<StockMove, 'createdAt'>): Promise<void> {
  const moves = await readChildren(context, 'stockMoves', [move.stockItemId]);
  if (moves.some(({ id }) => id === move.id)) return;
  const item = await readRecord(context, 'stockItems', move.stockItemId);
  // An unknown level would swallow an adjustment, so it starts again from nothing, as a new item's does.
  const isUnknown = moves.length > 0 && stockOnHand(moves, item) === undefined;
  const createdAt = instantAfterMoves(context, moves);
  await writeRecord(context, 'stockMoves', { ...move, kind: isUnknown ? 'count' : move.kind, createdAt });
}

/** Before an item's unit changes: its moves that name no unit would otherwise be read in the new one. */
export async function nameUnitOfMoves(context: CommandContext, { id, unit }: StockItem): Promise<void> {
  for (const move of await readChildren(context, 'stockMoves', [id])) {
    if (move.unit === undefined) await writeRecord(context, 'stockMoves', { ...move, unit });
  }
}
