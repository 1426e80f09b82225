import { sql } from 'kysely';

/** Changed here and not yet on the server. Written out, so that SQLite uses the partial index. */
export const IS_LOCAL = sql<boolean>`syncState = 'local'`;

/** The same, without the versions that the server has refused. */
export const IS_WAITING = sql<boolean>`${IS_LOCAL} and writeId not in (select writeId from refusedWrites)`;
