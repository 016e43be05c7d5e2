import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';

const TEST_DIRECTORY = 'scripts/native/launch';

/** Runs both release bundles on the fake native modules of dev/native. */
export function runLaunchTests(): void {
  const testPaths = readdirSync(TEST_DIRECTORY)
    .filter((name) => name.endsWith('.test.ts'))
    .map((name) => `${TEST_DIRECTORY}/${name}`);
  execFileSync(
    process.execPath,
    [
      '--import=tsx',
      '--test',
      '--test-reporter=spec',
      '--test-concurrency=2',
      ...testPaths,
    ],
    { stdio: 'inherit' },
  );
}
