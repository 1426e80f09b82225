// Runs a command with TEST_DATABASE_URL naming a throwaway PostgreSQL on loopback, then removes it.
// Usage: node scripts/with-postgres.mjs <command> [arguments]
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

// Debian keeps the server's programs off the PATH, in a folder for each version.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

function findPrograms() {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => b - a) : [];
  return [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN_VERSIONS, version, 'bin')),
  ].find((folder) => existsSync(join(folder, 'initdb')));
}

/** PostgreSQL refuses to run as root. */
function serverUser() {
  const id = (flag) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return process.getuid() === 0 ? { uid: id('-u'), gid: id('-g') } : undefined;
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

const programs = findPrograms();
if (!programs) {
  console.error('PostgreSQL is not installed: initdb was not found. On Debian, run: apt install postgresql');
  process.exit(1);
}

// A signal ends the command rather than this script, which still has to clean up.
let command;
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => command?.kill(signal));

const user = serverUser();
const port = await freePort();
const password = randomUUID();
const folder = mkdtempSync(join(tmpdir(), 'baker-postgres-'));
const run = (program, ...args) =>
  execFileSync(join(programs, program), ['-D', 'cluster', ...args], { cwd: folder, ...user });

try {
  writeFileSync(join(folder, 'password'), password);
  if (user) for (const path of [folder, join(folder, 'password')]) chownSync(path, user.uid, user.gid);
  run('initdb', '-U', 'postgres', '-A', 'scram-sha-256', '--pwfile=password', '-E', 'UTF8', '--no-locale');
  run('pg_ctl', 'start', '-l', 'server.log', '-o', `-h 127.0.0.1 -p ${port} -k ''`);

  command = spawn(process.argv[2], process.argv.slice(3), {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: `postgres://postgres:${password}@127.0.0.1:${port}/postgres` },
  });
  const [code] = await once(command, 'exit');
  process.exitCode = code ?? 1;
} finally {
  if (existsSync(join(folder, 'cluster', 'postmaster.pid'))) run('pg_ctl', 'stop', '-m', 'immediate');
  rmSync(folder, { recursive: true });
}
