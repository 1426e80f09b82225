import type { DayRange, Money } from '@baker/domain';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { QueryContext } from '../context';
import type { Tables } from '../database/tables';

/** Written into the statement, because SQLite only uses a partial index whose condition it can see. */
export const ZERO = sql.lit(0);

export function sumOf(column: string): RawBuilder<Money> {
  return sql<Money>`coalesce(sum(${sql.ref(column)}), 0)`;
}

/** A document can arrive from another phone before its client does. */
export const UNKNOWN_CLIENT = 'Unknown client';

export function clientNameOf(clientIdColumn: string): RawBuilder<string> {
  return sql<string>`coalesce(
    (select name from records where type = 'clients' and id = ${sql.ref(clientIdColumn)}),
    ${UNKNOWN_CLIENT})`;
}

export function takingsIn(
  { db }: QueryContext,
  { from, to }: DayRange,
): SelectQueryBuilder<Tables, 'takings', object> {
  return db.selectFrom('takings').where('paidOn', '>=', from).where('paidOn', '<=', to);
}
