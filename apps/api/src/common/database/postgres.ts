import { type Dialect, PostgresDialect, type PostgresPoolClient } from 'kysely';
import pg from 'pg';

// Both are below the 15 seconds after which the app gives up on a call.
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 10_000;
const QUEUE_TIMEOUT_MS = 60_000;

// The pool has one limit for connecting and for waiting one's turn, but a busy database is not a lost one.
class PromptClient extends pg.Client {
  constructor(config?: pg.ClientConfig) {
    super({ ...config, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  }
}

// Stamps and counts fit a number, which is what SQLite answers with.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);

/** After a timeout, a connection may still be inside its transaction, so it is closed rather than reused. */
async function borrow(pool: pg.Pool): Promise<PostgresPoolClient> {
  const client = await pool.connect();
  let inDoubt = false;
  const query = (text: string, values: unknown[]): Promise<pg.QueryResult> =>
    client.query(text, values).catch((error: unknown) => {
      inDoubt ||= !(error instanceof pg.DatabaseError);
      throw error;
    });
  // The type also asks for cursors, which nothing here uses.
  return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release(inDoubt) };
}

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    Client: PromptClient,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    types,
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would also end the process.
  const outlive = (): void => undefined;
  pool.on('error', outlive).on('connect', (client) => client.on('error', outlive));
  return new PostgresDialect({ pool: { connect: () => borrow(pool), end: () => pool.end() } });
}
