// Builds dist/ for `npm pack` and for an install from git, which runs no other script.
import { spawnSync } from 'node:child_process';
import { lstatSync, mkdirSync, readdirSync, renameSync, unlinkSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './environment.mjs';

// How the package is being installed has no bearing on how its workspace is.
const NOT_FOR_THE_BUILD = /^(npm_config_(global|location|prefix|omit|dry_run|json)|NODE_ENV)$/;

/**
 * `npm install -g <git URL>` prepares its temporary clone with a second npm, which inherits -g. That one moves the
 * half-installed package aside and links the clone in its place, so the install would vanish with the clone.
 */
function undoGlobalLink({ npm_config_global_prefix: prefix, npm_package_name: name }) {
  const packages = join(prefix, process.platform === 'win32' ? '' : 'lib', 'node_modules');
  const installed = join(packages, name);
  if (!lstatSync(installed, { throwIfNoEntry: false })?.isSymbolicLink()) return;
  unlinkSync(installed);
  const movedAside = readdirSync(packages).find((entry) => entry.startsWith(`.${name}-`));
  if (movedAside) renameSync(join(packages, movedAside), installed);
  else mkdirSync(installed);
}

// pnpm runs this script too, at the end of the install that every other script starts with.
if (!process.env.npm_execpath.includes('pnpm')) {
  if (process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_)
    undoGlobalLink(process.env);
  const env = Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !NOT_FOR_THE_BUILD.test(name)),
  );
  // Standard output is left to `npm pack`, which prints the tarball's name there.
  const { status } = spawnSync('npm run build', { cwd: root, env, shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
