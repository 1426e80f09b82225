import { isLowStock, stockOnHand } from '@baker/domain';
import type { QueryContext } from '../context';
import { readChildren, readRecord } from './read';

/** Derives an item's cached level afresh. Call it after any write to the item or its moves. */
export async function refreshStockLevel(context: QueryContext, id: string): Promise<void> {
  const { db } = context;
  const item = await readRecord(context, 'stockItems', id);
  await db.deleteFrom('stockLevels').where('id', '=', id).execute();
  if (!item || item.deletedAt !== undefined) return;
  const onHand = stockOnHand(await readChildren(context, 'stockMoves', [id]));
  const low = isLowStock(item, onHand) ? 1 : 0;
  await db.insertInto('stockLevels').values({ id, onHand, low }).execute();
}
