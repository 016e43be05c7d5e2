import { readdirSync } from 'node:fs';
import path from 'node:path';
import { assertEmpty, runReactNative, type NativePlatform } from './commands';
import type { ReleaseBundle } from './releaseBundle';

/** The part of the output of `react-native config` that the checks read. */
export interface NativeConfig {
  reactNativePath: string;
  project: Record<NativePlatform, object | null>;
  dependencies: Record<
    string,
    {
      root: string;
      platforms: { android: { sourceDir: string } | null; ios: object | null };
    }
  >;
}

export async function loadNativeConfig(): Promise<NativeConfig> {
  return JSON.parse(await runReactNative(['config'])) as NativeConfig;
}

function listPackageRoots(modulePaths: string[]): string[] {
  const roots = modulePaths.flatMap(
    (modulePath) =>
      modulePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
  return [...new Set(roots)].map((root) => path.resolve(root));
}

function hasNativeCode(packageRoot: string): boolean {
  return readdirSync(packageRoot).some((name) => name.endsWith('.podspec'));
}

/** Only direct dependencies are autolinked: a transitive native package bundles, then fails at run time. */
export function checkAutolinking(
  { platform, modulePaths }: ReleaseBundle,
  config: NativeConfig,
): void {
  if (!config.project[platform]) {
    throw new Error(`react-native config found no ${platform} project`);
  }

  const linkedRoots = Object.values(config.dependencies)
    .filter(({ platforms }) => platforms[platform])
    .map(({ root }) => root);
  assertEmpty(
    listPackageRoots(modulePaths)
      .filter(hasNativeCode)
      .filter((root) => root !== config.reactNativePath)
      .filter((root) => !linkedRoots.includes(root)),
    `The ${platform} bundle imports native packages that are not autolinked`,
  );
  console.log(`${platform}: ${linkedRoots.length} libraries autolinked`);
}
