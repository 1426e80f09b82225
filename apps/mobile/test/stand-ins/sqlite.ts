import { openNodeFile } from '../../../../packages/store/test/node-file';

/** Real SQLite in memory. A file outlives its connection, as it does on a phone. */
export const files = new Map();

export function fileNamed(name) {
  if (!files.has(name)) files.set(name, { ...openNodeFile(), close: async () => undefined });
  return files.get(name);
}

export async function openDatabaseAsync(name) {
  const { all, close } = fileNamed(name);
  return { getAllAsync: all, closeAsync: close };
}
