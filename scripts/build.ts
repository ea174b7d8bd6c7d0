// Builds dist/. The web export is slow, so it is made again only when its sources have changed.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

process.chdir(join(import.meta.dirname, '..'));

const WEB_SOURCES = [
  'app/src',
  'app/assets',
  'app/public',
  'app/index.ts',
  'app/app.config.ts',
  'app/babel.config.js',
  'app/metro.config.js',
  'rules/src',
  'scripts/build-web.ts',
  'scripts/build-fonts.ts',
  'scripts/build-prerender.ts',
  'package-lock.json',
];
// Inside the export, so that any other export removes it.
const STAMP = 'app/dist/.sources';

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap(name => filesIn(join(path, name)));
}

function webFingerprint(): string {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlined));
  for (const file of WEB_SOURCES.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

/** Prints to stderr: `npm pack` runs this, and scripts read the tarball's name from its stdout. */
function run(script: string): void {
  execFileSync(process.execPath, ['--import', 'tsx', script], { stdio: [0, 2, 2] });
}

const fingerprint = webFingerprint();
if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== fingerprint) {
  run('scripts/build-web.ts');
  writeFileSync(STAMP, fingerprint);
}
run('scripts/build-server.ts');
