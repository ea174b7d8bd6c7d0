// Writes the API types of the app and of the operator's pages from the routing table. With --check,
// fails if they are stale.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import openapiTs, { astToString, type OpenAPI3 } from 'openapi-typescript';
import { openApiDocument } from '../server/src/site/openapi';

/** Each client's types, and the routes that it may call. */
const CLIENTS = {
  'app/src/lib/api/schema.d.ts': /^\/(?!operator\b)/,
  'operator/src/api/schema.d.ts': /^\/(operator|auth\/invitation|server|events|class-index)/,
};

const document = openApiDocument();

for (const [name, routes] of Object.entries(CLIENTS)) {
  const file = join(import.meta.dirname, '..', name);
  const paths = Object.entries(document.paths ?? {}).filter(([path]) => routes.test(path));
  const part = JSON.stringify({ ...document, paths: Object.fromEntries(paths) });
  const nodes = await openapiTs(JSON.parse(part) as OpenAPI3, { defaultNonNullable: false });
  const types = `// Made by \`npm run api:types\`. Do not edit.\n\n${astToString(nodes)}`;

  if (!process.argv.includes('--check')) {
    writeFileSync(file, types);
  } else if (readFileSync(file, 'utf8') !== types) {
    console.error(`${name} is stale. Run \`npm run api:types\`.`);
    process.exitCode = 1;
  }
}
