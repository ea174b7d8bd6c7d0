// Checks what can be checked of the phone app with no native tools.
import { join } from 'node:path';
import { APP_DIR, expo } from './expo';

expo('install', '--check');

// Hermes ships no compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
const output = join(APP_DIR, '.cache/phones');
expo('export', '--platform', 'ios', '--platform', 'android', '--output-dir', output, ...bytecode);
