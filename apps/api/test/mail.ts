// Only node: built-ins here, since the browser tests import this file too.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const codeIn = (mail: string) => /Your code is (\w{8})/.exec(mail)?.[1];

/** The code in the newest mail that an API without SMTP_URL has written for this address. Poll for it. */
export function mailedCode(dataDir: string, email: string) {
  const folder = join(dataDir, 'mail');
  const mails = (existsSync(folder) ? readdirSync(folder) : [])
    .filter((name) => name.endsWith('.eml'))
    .map((name) => readFileSync(join(folder, name), 'utf8'));
  return codeIn(mails.find((mail) => /^To:\s+(\S+)/m.exec(mail)?.[1] === email) ?? '');
}
