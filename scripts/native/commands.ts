import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type NativePlatform = (typeof PLATFORMS)[number];

/** Like every path in this directory, relative to the project root, where npm runs scripts. */
export const OUTPUT_DIRECTORY = '.output/native';

/** Resolves to the standard output. A failure rejects with both output streams. */
export async function runCommand(
  file: string,
  args: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(file, args, {
    maxBuffer: Infinity,
    // A release bundle refuses to start without this address, which Babel inlines.
    env: { OULFA_API_URL: 'https://api.oulfa.test', ...process.env },
  });
  return stdout;
}

export function runReactNative(args: string[]): Promise<string> {
  return runCommand(process.execPath, [
    // With Node's default young generation, Babel spends a sixth of its time collecting garbage.
    '--max-semi-space-size=128',
    'node_modules/react-native/cli.js',
    ...args,
  ]);
}

export function assertEmpty(values: string[], description: string): void {
  if (values.length > 0) {
    throw new Error(`${description}: ${values.join(', ')}`);
  }
}
