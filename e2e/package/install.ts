import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const SQLITE = 'node_modules/better-sqlite3';
const SQLITE_BINARY = `${SQLITE}/build/Release/better_sqlite3.node`;

const npm = (cwd: string, ...words: string[]) => execFileSync('npm', words, { cwd, encoding: 'utf8' }).trim();

/** Packs this checkout, installs the tarball in the folder, and answers with the command's path. */
export function packAndInstall(folder: string): string {
  const tarball = join(folder, npm(ROOT, 'pack', '--silent', '--pack-destination', folder));
  // Compiling SQLite takes minutes, so the checkout's build of the same version is copied in.
  const { version } = JSON.parse(readFileSync(join(ROOT, SQLITE, 'package.json'), 'utf8'));
  const overrides = { 'better-sqlite3': version };
  writeFileSync(join(folder, 'package.json'), JSON.stringify({ overrides }));
  npm(folder, 'install', '--ignore-scripts', '--prefer-offline', tarball);
  cpSync(join(ROOT, SQLITE_BINARY), join(folder, SQLITE_BINARY));
  return join(folder, 'node_modules/.bin/home-baker');
}
