import { onTestFinished } from 'vitest';
import { Database } from '../src/common/database/database';
import { readSettings } from '../src/common/settings';
import { createApp } from '../src/create-app';
import { callsTo } from './calls';
import { emptyStorage } from './storage';

/** The real app in this process, for one test. It has a database of its own unless given another's `storage`. */
export async function openApp(env: Record<string, string> = {}) {
  const storage = env.DATA_DIR ? env : await emptyStorage();
  const app = await createApp(readSettings({ LOG_LEVEL: 'silent', ...storage, ...env }));
  onTestFinished(() => app.close());
  await app.listen(0, '127.0.0.1');
  const url = await app.getUrl();
  return { url, storage, database: app.get(Database), ...callsTo(url) };
}
