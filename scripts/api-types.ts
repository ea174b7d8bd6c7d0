// Writes the app's API types from the routing table. With --check, fails if they are stale.
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import openapiTs, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { openApiDocument } from '../server/src/site/openapi';

const file = join(import.meta.dirname, '../app/src/lib/api/schema.d.ts');

// The app never calls the operator's routes.
const document = openApiDocument();
const paths = Object.entries(document.paths ?? {}).filter(([path]) => !/^\/operator\b/.test(path));
const appDocument = JSON.stringify({ ...document, paths: Object.fromEntries(paths) });
const nodes = await openapiTs(JSON.parse(appDocument) as OpenAPI3, { defaultNonNullable: false });
const types = `// Made by \`npm run api:types\`. Do not edit.\n\n${astToString(nodes)}`;

if (!process.argv.includes('--check')) {
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, types);
} else if (readFileSync(file, 'utf8') !== types) {
  console.error('The API types are stale. Run `npm run api:types`.');
  process.exitCode = 1;
}
