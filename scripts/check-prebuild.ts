// Generates the native projects from a copy of the app's config, and checks what they declare.
import assert from 'node:assert/strict';
import { cpSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { APP_DIR, expo } from './expo';

// A copy, since prebuild edits package.json. It is inside the app, where the packages are found.
const copy = join(APP_DIR, '.cache/prebuild');
rmSync(copy, { recursive: true, force: true });
for (const name of ['app.config.ts', 'package.json', 'assets']) {
  cpSync(join(APP_DIR, name), join(copy, name), { recursive: true });
}
expo(['prebuild', copy, '--no-install']);

const read = (file: string): string => readFileSync(join(copy, file), 'utf8');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const permissions = [...manifest.matchAll(/<uses-permission [^>]*?\.(\w+)"[^>]*>/g)]
  .filter(([tag]) => !tag.includes('tools:node="remove"'))
  .map(([, name]) => name);
assert.deepEqual(permissions, ['INTERNET']);
assert.match(manifest, /android:allowBackup="false"/);
assert.match(manifest, /android:dataExtractionRules="@xml\/no_transfer"/);
assert.match(
  read('android/app/src/main/res/xml/no_transfer.xml'),
  /<device-transfer>.*<exclude domain="database"/,
);
assert.match(manifest, /android:scheme="autocross"/);

const info = read('ios/Autocross/Info.plist');
assert.match(info, /<string>autocross<\/string>/);
assert.doesNotMatch(info, /UsageDescription/);
rmSync(copy, { recursive: true });
