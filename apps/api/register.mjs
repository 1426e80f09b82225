// Lets Node run the API's TypeScript from any folder: node --import ./apps/api/register.mjs apps/api/src/main.ts
import { register } from 'node:module';
import { fileURLToPath } from 'node:url';

process.env.SWC_NODE_PROJECT = fileURLToPath(new URL('tsconfig.json', import.meta.url));
register('@swc-node/register/esm', import.meta.url);
