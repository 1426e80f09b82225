import { readFileSync } from 'node:fs';
import { openNodeFile } from '../node-file';
import { openPhone, temporaryPath } from '../phone';

export const dumpOf = (version: number) =>
  readFileSync(new URL(`version-${version}.sql`, import.meta.url), 'utf8');

export function openOldFile(version: number) {
  const path = temporaryPath();
  openNodeFile(path).sqlite.exec(dumpOf(version)).close();
  return openPhone({ path });
}

export function schemaAfter(script: string) {
  const { sqlite } = openNodeFile();
  const statements = sqlite.exec(script).prepare('select sql from sqlite_schema where sql is not null');
  return statements
    .pluck()
    .all()
    .map((sql) => sql.replace(/\s+/g, ' '));
}
