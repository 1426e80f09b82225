import type { Money } from '@baker/domain';
import { type RawBuilder, sql } from 'kysely';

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
