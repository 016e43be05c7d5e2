import { defineConfig } from '@playwright/test';
import { launchOptions, phoneOptions } from './e2e/support/browserOptions';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: '.output/test-results',
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...phoneOptions,
    launchOptions,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screenshots.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 1.5 },
    },
    {
      name: 'benchmarks',
      testDir: 'e2e/benchmarks',
      testMatch: '*.benchmark.ts',
    },
  ],
});
