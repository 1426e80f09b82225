import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

const OWN_FILE = fileURLToPath(new URL('../../cases/money.json', import.meta.url));

/** npm runs scripts from the project's root, and keeps the folder that it was started in as INIT_CWD. */
export function loadCases({ CASES, INIT_CWD = '' }: Record<string, string | undefined>) {
  const path = CASES ? resolve(INIT_CWD, CASES) : OWN_FILE;
  const cases = JSON.parse(readFileSync(path, 'utf8'));
  if (!Array.isArray(cases) || cases.length === 0) throw new Error(`${path} holds no cases.`);
  return cases;
}
