import type { SqliteFile } from '@baker/store';
import { openDatabaseAsync } from 'expo-sqlite';
import { claimDatabase } from './database-claim';

export async function openDatabaseFile(name: string): Promise<SqliteFile> {
  await claimDatabase(name);
  const database = await openDatabaseAsync(name, { useNewConnection: true });
  return {
    all: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
