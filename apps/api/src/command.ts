#!/usr/bin/env node
// The `home-baker` command. It runs as a bundle in dist/, beside the files that it serves.
import { readFileSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { serve } from './serve';

// Outside the package, so that an upgrade or a reinstall loses nothing.
const DEFAULT_DATA_DIR = join(homedir(), '.home-baker');
const HELP = `Usage: home-baker [--help | --version]

Serves the Home Baker web app and its API. Settings are environment variables:

  PORT      the port to listen on (4000)
  HOST      the address to listen on (every interface)
  DATA_DIR  where accounts, records and photos are kept (${DEFAULT_DATA_DIR})

For PostgreSQL, mail, HTTPS and backups, see ${join(import.meta.dirname, '../docs/server.md')}`;

function version(): string {
  const manifest = readFileSync(join(import.meta.dirname, '../package.json'), 'utf8');
  return (JSON.parse(manifest) as { version: string }).version;
}

const given = process.argv.slice(2).join(' ');
if (given === '') {
  await serve({ ...process.env, DATA_DIR: process.env.DATA_DIR || DEFAULT_DATA_DIR }, import.meta.dirname);
} else if (given === '--help' || given === '-h') {
  console.log(HELP);
} else if (given === '--version' || given === '-v') {
  console.log(version());
} else {
  console.error(`home-baker does not take "${given}".\n\n${HELP}`);
  process.exitCode = 2;
}
