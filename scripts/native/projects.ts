import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { NativeConfig } from './autolinking';
import { assertEmpty } from './commands';

function listPermissions(moduleDirectory: string): string[] {
  const manifest = readFileSync(
    path.join(moduleDirectory, 'src/main/AndroidManifest.xml'),
    'utf8',
  );
  return manifest.match(/(?<=<uses-permission\s+android:name=")[^"]+/g) ?? [];
}

/** Gradle merges library permissions into the app, so the app's manifest must keep or remove each one. */
export function checkAndroidPermissions(config: NativeConfig): void {
  const reviewedPermissions = listPermissions('android/app');
  assertEmpty(
    Object.values(config.dependencies)
      .flatMap(({ platforms: { android } }) =>
        android ? listPermissions(android.sourceDir) : [],
      )
      .filter((permission) => !reviewedPermissions.includes(permission)),
    'AndroidManifest.xml neither declares nor removes these library permissions',
  );
  console.log('android: every library permission is declared or removed');
}

/** Gradle copies assets/fonts whole, whereas iOS needs each font listed in two files. */
export function checkIosFonts(): void {
  const infoPlist = readFileSync('ios/Oulfa/Info.plist', 'utf8');
  const project = readFileSync('ios/Oulfa.xcodeproj/project.pbxproj', 'utf8');
  const fonts = readdirSync('assets/fonts').filter((name) =>
    name.endsWith('.ttf'),
  );
  assertEmpty(
    fonts.filter(
      (font) =>
        !infoPlist.includes(`<string>${font}</string>`) ||
        !project.includes(`${font} in Resources`),
    ),
    'Fonts missing from UIAppFonts or from the Xcode resources',
  );
  console.log(`ios: ${fonts.length} fonts registered`);
}
