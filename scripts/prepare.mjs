// Builds dist/ for `npm pack` and for an install from git, which runs no other script.
import { spawnSync } from 'node:child_process';
import { root } from './environment.mjs';

// pnpm runs this too, at the end of the install that every script starts with.
if (!process.env.npm_execpath.includes('pnpm')) {
  // The build installs the workspace, also where the package is being installed globally or without dev dependencies.
  const env = Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(npm_config_(global|location|prefix|omit|dry_run|json)|NODE_ENV)$/.test(name),
    ),
  );
  // Standard output is left to `npm pack`, which prints the tarball's name there.
  const { status } = spawnSync('npm run build', { cwd: root, env, shell: true, stdio: ['ignore', 2, 2] });
  process.exitCode = status ?? 1;
}
