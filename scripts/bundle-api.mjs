// Bundles the `home-baker` command into dist/, with the files that its /docs page loads.
import { cpSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { build } from 'rolldown';
import { root } from './environment.mjs';

const api = join(root, 'apps/api');
const dist = join(root, 'dist');
const nativeModules = Object.keys(JSON.parse(readFileSync(join(root, 'package.json'), 'utf8')).dependencies);
// Nest and pg import these only for features that the API does not use.
const UNUSED = [
  /^@nestjs\/(microservices|websockets)/,
  /^@fastify\//,
  /^class-(transformer|validator)/,
  'pg-native',
];
const REFERENCE_FILES = [
  'swagger-ui.css',
  'swagger-ui-bundle.js',
  'swagger-ui-standalone-preset.js',
  'favicon-16x16.png',
  'favicon-32x32.png',
  'LICENSE',
  'NOTICE',
];

await build({
  input: join(api, 'src/command.ts'),
  tsconfig: join(api, 'tsconfig.json'),
  platform: 'node',
  external: [...nativeModules, ...UNUSED],
  // Nest tells rate limits and documented calls apart by the names of classes.
  output: { file: join(dist, 'home-baker.js'), codeSplitting: false, keepNames: true },
});

const swagger = createRequire(createRequire(join(api, 'package.json')).resolve('@nestjs/swagger'));
for (const name of REFERENCE_FILES) {
  cpSync(swagger.resolve(`swagger-ui-dist/${name}`), join(dist, 'reference', name));
}
