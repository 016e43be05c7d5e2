import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { OUTPUT_DIRECTORY, PLATFORMS, runReactNative } from './commands';

export async function checkCodegen(): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  await runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputPath}`,
  ]);

  const files = await readdir(outputPath, { recursive: true });
  for (const platform of PLATFORMS) {
    const headerCount = files.filter(
      (file) => file.split(path.sep).includes(platform) && file.endsWith('.h'),
    ).length;
    if (headerCount === 0) {
      throw new Error(`Codegen wrote no ${platform} header in ${outputPath}`);
    }
    console.log(`${platform}: codegen wrote ${headerCount} headers`);
  }
}
