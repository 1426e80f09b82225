import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Puts every temporary folder of a run inside one, which goes when the run ends. */
export default function setup() {
  const folder = mkdtempSync(join(tmpdir(), 'baker-api-tests-'));
  process.env.TMPDIR = folder;
  return () => rmSync(folder, { recursive: true, force: true });
}
