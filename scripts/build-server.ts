// Bundles the server, the CLI and the operator's pages, with the migrations and the web export if
// there is one, into dist/ or the folder given.
import { cpSync, existsSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { build } from 'esbuild';
import { emptyDatabaseFile } from '../server/src/db/empty-database';
import { buildOperator } from './build-operator';

process.chdir(join(import.meta.dirname, '..'));
const outdir = process.argv[2] ?? 'dist';
rmSync(outdir, { recursive: true, force: true });

await build({
  absWorkingDir: process.cwd(),
  entryPoints: {
    autocross: 'server/src/cli/main.ts',
    'pglite-thread': 'server/src/db/pglite-thread.ts',
    'reading-worker': 'server/src/import/worker/reading-worker.ts',
  },
  outdir,
  bundle: true,
  // Each command loads only its own chunks.
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // These find WebAssembly, native code or a thread's script beside their own files.
  external: [
    '@resvg/resvg-js',
    '@electric-sql/pglite',
    '@node-rs/argon2',
    'fs-native-extensions',
    'pg-native',
    'piscina',
  ],
  define: { BUNDLED: 'true', 'process.env.NODE_ENV': '"production"' },
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`,
  },
  logLevel: 'warning',
});

await buildOperator(join(outdir, 'operator'));

const emptyDatabase = await emptyDatabaseFile();
cpSync(emptyDatabase, join(outdir, basename(emptyDatabase)));
cpSync('server/migrations', join(outdir, 'migrations'), { recursive: true });
if (existsSync('app/dist')) cpSync('app/dist', join(outdir, 'web'), { recursive: true });
