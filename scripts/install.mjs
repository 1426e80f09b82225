// Installs the workspace with the pinned pnpm, unless this lockfile is already installed.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { root } from './environment.mjs';

const stampFile = join(root, 'node_modules', '.installed');
const stamp = createHash('sha256')
  .update(readFileSync(join(root, 'pnpm-lock.yaml')))
  .digest('hex');

if (!existsSync(stampFile) || readFileSync(stampFile, 'utf8') !== stamp) {
  const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  // Where SQLite has to be compiled, Node's own headers save a download.
  const nodeFolder = dirname(dirname(process.execPath));
  const headers = existsSync(join(nodeFolder, 'include/node/node.h'))
    ? { npm_config_nodedir: nodeFolder }
    : {};
  const { status } = spawnSync(
    `npx -y ${packageManager} install --frozen-lockfile --config.confirmModulesPurge=false`,
    { cwd: root, env: { ...headers, ...process.env }, shell: true, stdio: 'inherit' },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stampFile, stamp);
}
