import { isLowStock, stockOnHand, type StockItem } from '@baker/domain';
import type { QueryContext } from '../context';
import { readChildren, readRecord } from './read';

export interface StockLevel {
  item: StockItem;
  onHand?: string;
  low: boolean;
}

/** From the item's own counts and adjustments, not from the cache. */
export async function stockLevel(context: QueryContext, id: string): Promise<StockLevel | null> {
  const item = await readRecord(context, 'stockItems', id);
  if (!item) return null;
  const onHand = stockOnHand(await readChildren(context, 'stockMoves', [id]));
  return { item, onHand, low: isLowStock(item, onHand) };
}

/** Derives an item's cached level afresh. Call it after any write to the item or its moves. */
export async function refreshStockLevel(context: QueryContext, id: string): Promise<void> {
  const { db } = context;
  const level = await stockLevel(context, id);
  await db.deleteFrom('stockLevels').where('id', '=', id).execute();
  if (!level || level.item.deletedAt !== undefined) return;
  await db
    .insertInto('stockLevels')
    .values({ id, onHand: level.onHand, low: level.low ? 1 : 0 })
    .execute();
}
