import { mkdir, open, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

async function flushFolder(path: string): Promise<void> {
  // Windows cannot flush a folder.
  if (process.platform === 'win32') return;
  const folder = await open(path);
  await folder.sync().finally(() => folder.close());
}

/** Writes a private file that appears whole or not at all, and survives a power cut. One writer at a time. */
export async function writeDurably(path: string, content: Buffer): Promise<void> {
  const folder = dirname(path);
  const firstMade = await mkdir(folder, { recursive: true, mode: 0o700 });
  await writeFile(`${path}.part`, content, { mode: 0o600, flush: true });
  await rename(`${path}.part`, path);
  await flushFolder(folder);
  for (let made = folder; firstMade !== undefined && made.startsWith(firstMade); made = dirname(made)) {
    await flushFolder(dirname(made));
  }
}
