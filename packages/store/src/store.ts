import { dayOf } from '@baker/domain';
import * as commands from './commands';
import type { CommandContext, QueryContext } from './context';
import { connect, type SqliteFile } from './database/driver';
import { migrate } from './database/migrate';
import * as queries from './queries';
import { OpenForms } from './records/open-forms';
import { instantAfter } from './records/write';

type InputOf<Operation> = Operation extends (context: never, ...input: infer Input) => unknown
  ? Input
  : never;

export type QueryName = keyof typeof queries;
export type QueryInput<Name extends QueryName> = InputOf<(typeof queries)[Name]>;
export type QueryResult<Name extends QueryName> = Awaited<ReturnType<(typeof queries)[Name]>>;

export type CommandName = keyof typeof commands;
export type CommandInput<Name extends CommandName> = Parameters<(typeof commands)[Name]>[1];
export type CommandResult<Name extends CommandName> = Awaited<ReturnType<(typeof commands)[Name]>>;

// The same tables of functions, typed so that TypeScript can follow a name to its input and result.
// eslint-disable-next-line @typescript-eslint/no-unnecessary-type-assertion -- `query` does not compile without it
const QUERIES = queries as {
  [Name in QueryName]: (context: QueryContext, ...input: QueryInput<Name>) => Promise<QueryResult<Name>>;
};
const COMMANDS: {
  [Name in CommandName]: (context: CommandContext, input: CommandInput<Name>) => Promise<CommandResult<Name>>;
} = commands;

/** One account's data on one phone. */
export interface Store {
  query: <Name extends QueryName>(name: Name, ...input: QueryInput<Name>) => Promise<QueryResult<Name>>;
  /** Rejects with a `Refusal` when a rule says no, and then nothing has changed. */
  run: <Name extends CommandName>(name: Name, input: CommandInput<Name>) => Promise<CommandResult<Name>>;
  /** Says that a form is open on a record, until the function that it returns is called. */
  beginEdit: (id: string) => () => void;
  /** For the sync client: any work as one transaction. */
  transact: <Result>(work: (context: CommandContext) => Promise<Result>) => Promise<Result>;
  noteServerTime: (instant: string) => void;
  close: () => Promise<void>;
}

export interface StoreSettings {
  file: SqliteFile;
  accountId: string;
  /** This phone's number series, from its sign-in. A takeover changes it. */
  series: () => string;
  clock: () => Date;
  newId: () => string;
}

export function databaseFileName(accountId: string): string {
  return `${accountId}.db`;
}

export async function openStore({ file, accountId, series, clock, newId }: StoreSettings): Promise<Store> {
  const database = connect(file);
  let clockOffsetMs: number;
  try {
    await migrate(database);
    ({ clockOffsetMs } = await database.selectFrom('syncCursor').selectAll().executeTakeFirstOrThrow());
  } catch (error) {
    await database.destroy();
    throw error;
  }

  const openForms = new OpenForms();
  let lastInstant: string | undefined;
  const transact: Store['transact'] = (work) =>
    database.transaction().execute((db) => {
      const now = clock();
      // Entries of one day are listed in the order that they were made, even within a millisecond.
      lastInstant = instantAfter(lastInstant, now.toISOString());
      const moment = { today: dayOf(now), now: lastInstant };
      const serverNow = new Date(now.getTime() + clockOffsetMs).toISOString();
      return work({
        db,
        accountId,
        series: series(),
        moment,
        serverNow,
        clockOffsetMs,
        openForms,
        newId,
      });
    });

  return {
    query: (name, ...input) => database.connection().execute((db) => QUERIES[name]({ db }, ...input)),
    run: (name, input) => transact((context) => COMMANDS[name](context, input)),
    transact,
    beginEdit: (id) => openForms.open(id),
    noteServerTime(instant) {
      clockOffsetMs = Date.parse(instant) - clock().getTime();
    },
    close: () => database.destroy(),
  };
}
