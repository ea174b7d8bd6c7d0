import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, HEADLESS_SHELL, launchOptions } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  workers: Math.min(4, availableParallelism()),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  // CI keeps every core busy. A test that passes only at the second try is listed as flaky: mend it.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    launchOptions: {
      ...launchOptions,
      executablePath: findChromium([HEADLESS_SHELL]) ?? launchOptions.executablePath,
    },
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // Tests of the offline start allow it; to the rest it is only a download.
    serviceWorkers: 'block',
  },
});
