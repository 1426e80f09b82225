import { spawnSync } from 'node:child_process';
import { quietEnvironment, root } from './environment.mjs';

const { status } = spawnSync(`turbo run ${process.argv.slice(2).join(' ')} --concurrency=2 --continue`, {
  cwd: root,
  env: quietEnvironment,
  shell: true,
  stdio: 'inherit',
});
process.exit(status ?? 1);
