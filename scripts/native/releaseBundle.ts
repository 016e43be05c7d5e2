import { mkdir, readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import {
  OUTPUT_DIRECTORY,
  PLATFORMS,
  runCommand,
  runReactNative,
  type NativePlatform,
} from './commands';

const MAX_BYTECODE_BYTES = 10_000_000;

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  platform: NativePlatform;
  filePath: string;
  /** Every bundled module, from the source map, relative to the project root. */
  modulePaths: string[];
}

export function getBundlePath(platform: NativePlatform): string {
  return path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
}

export async function buildBundle(
  platform: NativePlatform,
): Promise<ReleaseBundle> {
  const filePath = getBundlePath(platform);
  const sourceMapPath = `${filePath}.map`;
  const workerCount = Math.ceil(availableParallelism() / PLATFORMS.length);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await runReactNative([
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // Gradle and Xcode do not minify either when Hermes compiles the bundle.
    '--minify=false',
    `--max-workers=${workerCount}`,
    `--bundle-output=${filePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);

  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map((source) =>
    path.relative('.', source).replaceAll(path.sep, '/'),
  );
  console.log(`${platform}: bundled ${modulePaths.length} modules`);
  return { platform, filePath, modulePaths };
}

/** Compiles with the flags of a release build. */
export async function checkBytecode({
  platform,
  filePath,
}: ReleaseBundle): Promise<void> {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermes-compiler has no binary for ${process.platform}`);
  }

  const bytecodePath = `${filePath}.hbc`;
  await runCommand(`node_modules/hermes-compiler/hermesc/${compiler}`, [
    '-w',
    '-O',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    filePath,
  ]);

  const { size } = await stat(bytecodePath);
  if (size >= MAX_BYTECODE_BYTES) {
    throw new Error(
      `${platform} bytecode must be under ${MAX_BYTECODE_BYTES} bytes, measured ${size}`,
    );
  }
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
}
