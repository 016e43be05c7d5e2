import { readFileSync } from 'node:fs';
import { testLogins } from '../../server/dev/testLogins';
import { assertEmpty } from './commands';
import type { ReleaseBundle } from './releaseBundle';

const PRODUCTION_MODULE =
  /^(?:__prelude__$|__debugid__$|require-|index\.js$|app\.json$|src\/|assets\/|node_modules\/)/;
const DEVELOPMENT_MODULE =
  /^src\/.*\.test\.tsx?$|^node_modules\/(?:react-native-web|react-dom)\//;
const TEST_CREDENTIALS = Object.values(testLogins).flatMap(
  ({ email, password }) => [email, password],
);

/** An allowlist of directories excludes dev/, e2e/, server/ and any directory added later. */
export function checkBundleContents({
  platform,
  filePath,
  modulePaths,
}: ReleaseBundle): void {
  assertEmpty(
    modulePaths.filter(
      (modulePath) =>
        !PRODUCTION_MODULE.test(modulePath) ||
        DEVELOPMENT_MODULE.test(modulePath),
    ),
    `The ${platform} bundle contains development modules`,
  );

  const code = readFileSync(filePath, 'utf8');
  assertEmpty(
    TEST_CREDENTIALS.filter((credential) => code.includes(credential)),
    `The ${platform} bundle contains test credentials`,
  );
  console.log(`${platform}: no development module and no test login`);
}
