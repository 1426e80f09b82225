import { dataFile } from '../data-folder';
import type { Settings } from '../settings';
import { StartupError } from '../startup-error';
import { Database } from './database';
import { migrate } from './migrate';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';

/** PostgreSQL when its address is given, else SQLite in the data folder, with the schema up to date. */
export async function openDatabase({ databaseUrl, dataDir }: Settings): Promise<Database> {
  const database = new Database({
    dialect:
      databaseUrl === undefined
        ? sqliteDialect(() => dataFile(dataDir, 'api.sqlite'))
        : postgresDialect(databaseUrl),
  });
  try {
    await migrate(database);
    return database;
  } catch (error) {
    await database.destroy();
    const place = databaseUrl === undefined ? `in ${dataDir}` : 'at DATABASE_URL';
    throw StartupError.from(`The database ${place} cannot be used`, error);
  }
}
