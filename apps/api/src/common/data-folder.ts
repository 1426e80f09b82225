import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

/** The path of a file in the data folder, which is made, private to its owner, on first use. */
export function dataFile(dataDir: string, name: string): string {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return join(dataDir, name);
}
