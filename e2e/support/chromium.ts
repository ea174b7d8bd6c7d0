import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
/** It builds no window around each page, which makes the tests much quicker. */
export const HEADLESS_SHELL = 'chromium-headless-shell';

/** `CHROMIUM_PATH`, or the first on `PATH`. With neither, Playwright uses its own download. */
export function findChromium(names = [...BROWSERS, HEADLESS_SHELL]): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = names.flatMap(name => folders.map(folder => join(folder, name)));
  return process.env.CHROMIUM_PATH || candidates.find(file => existsSync(file));
}

/** A name for 127.0.0.1 that the browser, unlike `localhost`, does not take for a secure origin. */
export const PLAIN_HOST = 'paddock.test';

export const launchOptions: LaunchOptions = {
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', `--host-resolver-rules=MAP ${PLAIN_HOST} 127.0.0.1`],
};
