import type { Moment } from '@baker/domain';
import type { Database } from './database/driver';

/** A query holds the connection throughout, so it never sees half of a command. */
export interface QueryContext {
  db: Database;
}

/** A command runs in one transaction: its checks and its writes stand or fall together. */
export interface CommandContext extends QueryContext {
  accountId: string;
  series: string;
  moment: Moment;
  newId: () => string;
}
