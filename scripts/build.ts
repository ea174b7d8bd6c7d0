// Builds dist/. Each part is made again only when its sources have changed, so tests that run side
// by side share one build.
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  openSync,
  readdirSync,
  readFileSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { waitForLockSync } from 'fs-native-extensions';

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
const OTHER_SOURCES = [
  'server/src',
  'server/migrations',
  'operator/src',
  'scripts',
  'package.json',
];

function filesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap(name => filesIn(join(path, name)));
}

function fingerprintOf(sources: string[]): string {
  const inlined = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(inlined));
  for (const file of sources.flatMap(filesIn)) hash.update(file).update(readFileSync(file));
  return hash.digest('hex');
}

function build(folder: string, script: string, sources: string[]): void {
  // Inside the folder, so that any other build of it removes it.
  const stamp = join(folder, '.sources');
  const fingerprint = fingerprintOf(sources);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  // Prints to stderr: `npm pack` runs this, and scripts read the tarball's name from its stdout.
  execFileSync(process.execPath, ['--import', 'tsx', script], { stdio: [0, 2, 2] });
  writeFileSync(stamp, fingerprint);
}

mkdirSync('.cache', { recursive: true });
waitForLockSync(openSync('.cache/build.lock', 'w'));
build('app/dist', 'scripts/build-web.ts', WEB_SOURCES);
build('dist', 'scripts/build-server.ts', [...WEB_SOURCES, ...OTHER_SOURCES]);
