/** Checks everything about the phone builds that needs neither Xcode nor the Android SDK. */
import { rm } from 'node:fs/promises';
import { checkAndroidPermissions } from './native/androidProject';
import { checkAutolinking, loadNativeConfig } from './native/autolinking';
import { checkBundleContents } from './native/bundleContents';
import { checkCodegen } from './native/codegen';
import { OUTPUT_DIRECTORY, PLATFORMS } from './native/commands';
import { checkIosProject, checkIosPurposeStrings } from './native/iosProject';
import { runLaunchTests } from './native/launchTests';
import { buildBundle, checkBytecode } from './native/releaseBundle';

async function main(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });

  // The quick checks come first, so that their failures do not wait for Metro.
  const [config] = await Promise.all([loadNativeConfig(), checkCodegen()]);
  checkAndroidPermissions(config);
  checkIosProject();
  checkIosPurposeStrings(config);

  await Promise.all(
    PLATFORMS.map(async (platform) => {
      const bundle = await buildBundle(platform);
      checkBundleContents(bundle);
      checkAutolinking(bundle, config);
      await checkBytecode(bundle);
    }),
  );
  runLaunchTests();
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
