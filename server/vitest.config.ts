import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,admin/src,content,dev,test}/**/*.test.ts'],
    exclude: ['test/production/**'],
    globalSetup: './test/globalSetup.ts',
    // Each file has its own database and server, so files can share loaded modules.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 60_000,
  },
});
