import { activeSince, type Day, type DayRange, firstSecondOf, plusDays, type Stage } from '@baker/domain';
import { type RawBuilder, sql } from 'kysely';

// SQLite uses the indexes of version-2/orders.ts only for these very expressions.
export const DUE = sql<number>`unixepoch(body ->> 'dueAt')`;
export const STAGE = sql<Stage>`body ->> 'stage'`;
export const CLIENT_ID = sql<string>`body ->> 'clientId'`;
export const IS_ORDER = sql<boolean>`type = 'orders' and deletedAt is null`;
const NOT_CANCELLED = sql<boolean>`${STAGE} <> 'Cancelled'`;

/** Due on one of these days of the phone's calendar. A cancelled order is due on none. */
export function dueIn({ from, to }: DayRange): RawBuilder<boolean> {
  return sql`${DUE} >= ${firstSecondOf(from)} and ${DUE} < ${firstSecondOf(plusDays(to, 1))} and ${NOT_CANCELLED}`;
}

/** The client has an order that is not cancelled, due in the last 90 days or still to come. */
export function isActiveClient(clientIdColumn: string, today: Day): RawBuilder<boolean> {
  return sql`${sql.ref(clientIdColumn)} in (
    select ${CLIENT_ID} from records
    where ${IS_ORDER} and ${DUE} >= ${firstSecondOf(activeSince(today))} and ${NOT_CANCELLED})`;
}

/** The ids of an order's quotes and invoices. Deleted ones are among them, but have no figures. */
export function documentIdsOf(orderId: RawBuilder<unknown> | string): RawBuilder<string> {
  return sql`(select id from records as paper where paper.type = 'documents' and paper.body ->> 'orderId' = ${orderId})`;
}
