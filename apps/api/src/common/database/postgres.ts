import { type Dialect, PostgresDialect } from 'kysely';
import pg from 'pg';

// Both are below the 15 seconds after which the app gives up on a call.
const CONNECT_TIMEOUT_MS = 4000;
const QUERY_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString: string): Dialect {
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // A lost connection fails its own query and is replaced. Unheard, its event would also end the process.
  const outlive = (): void => undefined;
  pool.on('error', outlive).on('connect', (client) => client.on('error', outlive));
  return new PostgresDialect({ pool });
}
