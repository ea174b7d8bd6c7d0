import { execFileSync, type StdioOptions } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const APP_DIR = join(import.meta.dirname, '../app');

/** Runs the Expo CLI in the app, with everything that would call Expo's servers turned off. */
export function expo(
  args: string[],
  env: NodeJS.ProcessEnv = {},
  stdio: StdioOptions = 'inherit',
): void {
  const cli = createRequire(join(APP_DIR, 'package.json')).resolve('expo/bin/cli');
  execFileSync(process.execPath, [cli, ...args], {
    cwd: APP_DIR,
    stdio,
    env: {
      ...process.env,
      ...env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_NEW_ARCH_COMPAT_CHECK: '1',
    },
  });
}
