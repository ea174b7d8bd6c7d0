// Checks what can be checked of the phone app with no native tools.
import assert from 'node:assert/strict';
import { join } from 'node:path';
import { APP_DIR, expo } from './expo';

expo(['install', '--check']);

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const output = join(APP_DIR, '.cache/phones');
const args = ['export', '-p', 'ios', '-p', 'android', '--output-dir', output, ...bytecode];

assert.throws(
  () => expo(args, { EXPO_PUBLIC_SERVER_URL: 'http://localhost:3000' }, 'pipe'),
  /A release build needs EXPO_PUBLIC_SERVER_URL/,
);
expo(args, { EXPO_PUBLIC_SERVER_URL: 'https://results.example.org' });
