import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { NativeConfig } from './autolinking';
import { assertEmpty } from './commands';

const INFO_PLIST_PATH = 'ios/Oulfa/Info.plist';
const XCODE_PROJECT_PATH = 'ios/Oulfa.xcodeproj/project.pbxproj';

const PURPOSE_KEYS_BY_SYMBOL = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  requestAlwaysAuthorization: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  requestWhenInUseAuthorization: 'NSLocationWhenInUseUsageDescription',
};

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
  const infoPlist = readFileSync(INFO_PLIST_PATH, 'utf8');
  const project = readFileSync(XCODE_PROJECT_PATH, 'utf8');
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

function readIosSources(packageRoot: string): string[] {
  const directory = path.join(packageRoot, 'ios');
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => /\.(m|mm|swift)$/.test(name))
    .map((name) => readFileSync(path.join(directory, name), 'utf8'));
}

/** App Store Connect asks for a purpose string as soon as the binary links a protected API, called or not. */
export function checkIosPurposeStrings(config: NativeConfig): void {
  const infoPlist = readFileSync(INFO_PLIST_PATH, 'utf8');
  const sources = Object.values(config.dependencies).flatMap(({ root }) =>
    readIosSources(root),
  );
  assertEmpty(
    Object.entries(PURPOSE_KEYS_BY_SYMBOL)
      .filter(([symbol]) => sources.some((source) => source.includes(symbol)))
      .map(([, key]) => key)
      .filter((key) => !infoPlist.includes(`<key>${key}</key>`)),
    'Info.plist lacks the purpose strings of these linked APIs',
  );
  console.log('ios: every linked protected API has a purpose string');
}

/** An app that is built with the iOS 27 SDK crashes at launch without a scene delegate. */
export function checkIosScene(): void {
  const isDeclared = readFileSync(INFO_PLIST_PATH, 'utf8').includes(
    '.SceneDelegate</string>',
  );
  const isCompiled = readFileSync(XCODE_PROJECT_PATH, 'utf8').includes(
    'SceneDelegate.swift in Sources',
  );
  if (!isDeclared || !isCompiled) {
    throw new Error(
      'SceneDelegate must be in UIApplicationSceneManifest and in the Xcode sources',
    );
  }
  console.log('ios: the scene delegate is registered');
}
