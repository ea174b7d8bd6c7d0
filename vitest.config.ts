import { defineConfig } from 'vitest/config';

/** These replace a module, which would stay replaced for the files after them. */
const MOCKING = ['server/src/mailer.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 120_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        // Compiling the server and its database afresh for each file would double the time.
        test: {
          name: 'shared',
          isolate: false,
          globalSetup: 'server/test/say-what-is-skipped.ts',
          include: ['{rules,server,test}/**/*.test.ts'],
          exclude: MOCKING,
        },
      },
      { extends: true, test: { name: 'alone', include: MOCKING } },
    ],
  },
});
