// Copies the web export into dist/web, as the `home-baker` command serves it.
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './environment.mjs';

const exported = join(root, 'apps/mobile/dist/web');
const web = join(root, 'dist/web');
// Tells the app that the API is at the page's own origin: see platform/app-host.web.ts.
const SERVED_BY_API = '<meta name="served-by-api" />';

rmSync(web, { recursive: true, force: true });

// npm leaves out the folders that these lie in, such as node_modules. Each name has a hash, so one folder will do.
for (const folder of ['_expo/static', 'assets']) {
  for (const entry of readdirSync(join(exported, folder), { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) cpSync(join(entry.parentPath, entry.name), join(web, 'hashed', entry.name));
  }
}
cpSync(join(exported, 'favicon.ico'), join(web, 'favicon.ico'));
const page = readFileSync(join(exported, 'index.html'), 'utf8');
writeFileSync(join(web, 'index.html'), page.replace('<head>', `<head>${SERVED_BY_API}`));
