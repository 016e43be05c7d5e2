import { defineConfig } from 'vitest/config';

/** The tests that start dist/ as processes. They mostly wait, so all files run at once. */
export default defineConfig({
  test: {
    include: ['test/production/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    maxWorkers: 4,
    // Only a failing test waits this long.
    expect: { poll: { timeout: 90_000, interval: 100 } },
    testTimeout: 150_000,
    hookTimeout: 60_000,
  },
});
