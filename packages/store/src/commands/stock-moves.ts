import { type Adjustment, adjustmentAmount, exact, Refusal, type StockItem } from '@baker/domain';
import { sql } from 'kysely';
import type { CommandContext } from '../context';
import { refreshStockLevel, type StockLevel } from '../records/stock-cache';
import { requireStockItem, writeMove } from '../stock/moves';

/** The id is fixed when the sheet opens, so a repeat counts once. */
export async function adjustStock(
  context: CommandContext,
  { id, stockItemId, ...change }: { id: string; stockItemId: string } & Adjustment,
): Promise<void> {
  if (exact(change.quantity).lte(0)) throw new Refusal('not-positive');
  const amount = adjustmentAmount(await requireStockItem(context, stockItemId), change);
  if (!amount) throw new Refusal('stock-unit-unknown');
  await writeMove(context, { id, stockItemId, kind: 'adjustment', ...amount });
  await refreshStockLevel(context, stockItemId);
}

/** The items that have become low since this phone last asked. Each is given once, until it has recovered. */
export async function takeLowStockAlerts({ db }: CommandContext): Promise<StockLevel[]> {
  await sql`delete from lowStockAlerts where id not in (select id from stockLevels where low = 1)`.execute(
    db,
  );
  const unannounced = db
    .selectFrom('stockLevels')
    .where('low', '=', 1)
    .where('onHand', 'is not', null)
    .where('stockLevels.id', 'not in', db.selectFrom('lowStockAlerts').select('id'));
  const rows = await unannounced
    .innerJoin('records', (join) =>
      join.on('type', '=', 'stockItems').onRef('records.id', '=', 'stockLevels.id'),
    )
    .select(['body', 'onHand'])
    .orderBy('nameKey')
    .execute();
  await db.insertInto('lowStockAlerts').columns(['id']).expression(unannounced.select('id')).execute();
  return rows.map(({ body, onHand }) => ({
    item: JSON.parse(body) as StockItem,
    onHand: onHand ?? undefined,
    low: true,
  }));
}
