import type { Moment } from '@baker/domain';
import type { Database } from './database/driver';
import type { OpenForms } from './records/open-forms';

/** A query holds the connection throughout, so it never sees half of a command. */
export interface QueryContext {
  db: Database;
}

/** A command runs in one transaction: its checks and its writes stand or fall together. */
export interface CommandContext extends QueryContext {
  accountId: string;
  series: string;
  /** By the phone's clock, as the baker sees it. */
  moment: Moment;
  /** The same instant by the server's clock, for what is put in order across phones. */
  serverNow: string;
  clockOffsetMs: number;
  openForms: OpenForms;
  newId: () => string;
}
