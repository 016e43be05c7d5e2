import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXBuildFile, XcodeProject } from '@bacons/xcode';
import { parse } from 'plist';
import type { NativeConfig } from './autolinking';
import { assertEmpty } from './commands';

const APP_DIRECTORY = 'ios/Oulfa';
const TIME_SENSITIVE_ENTITLEMENT =
  'com.apple.developer.usernotifications.time-sensitive';
const XCODE_PROJECT_PATH = 'ios/Oulfa.xcodeproj/project.pbxproj';

const PURPOSE_KEYS_BY_SYMBOL = {
  AVCaptureDevice: 'NSCameraUsageDescription',
  PHPhotoLibrary: 'NSPhotoLibraryUsageDescription',
  requestAlwaysAuthorization: 'NSLocationAlwaysAndWhenInUseUsageDescription',
  requestWhenInUseAuthorization: 'NSLocationWhenInUseUsageDescription',
};

interface InfoPlist extends Record<string, unknown> {
  UIAppFonts: string[];
}

function parsePlist(fileName: string): InfoPlist {
  return parse(
    readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8'),
  ) as InfoPlist;
}

function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory).filter((name) => name.endsWith(extension));
}

/** The names of the files that the project compiles or copies. */
function listBuildFiles(): string[] {
  return [...XcodeProject.open(XCODE_PROJECT_PATH).values()]
    .filter((object) => PBXBuildFile.is(object))
    .map(({ props }) => path.basename(props.fileRef?.props.path ?? ''));
}

/** Gradle takes whole directories, whereas Xcode needs each file listed, and each font in Info.plist too. */
export function checkIosProject(): void {
  const fonts = listFiles('assets/fonts', '.ttf');
  const expectedFiles = [
    ...fonts,
    ...listFiles('android/app/src/main/res/raw', '.wav'),
    ...listFiles(APP_DIRECTORY, '.swift'),
    ...listFiles(APP_DIRECTORY, '.xcprivacy'),
  ];
  const buildFiles = listBuildFiles();
  assertEmpty(
    expectedFiles.filter((name) => !buildFiles.includes(name)),
    'Files missing from the Xcode project',
  );

  const { UIAppFonts, UIApplicationSceneManifest } = parsePlist('Info.plist');
  assertEmpty(
    fonts.filter((font) => !UIAppFonts.includes(font)),
    'Fonts missing from UIAppFonts',
  );
  // An app that is built with the iOS 27 SDK crashes at launch without a scene delegate.
  if (
    !JSON.stringify(UIApplicationSceneManifest ?? {}).includes('.SceneDelegate')
  ) {
    throw new Error('UIApplicationSceneManifest must name SceneDelegate');
  }

  parsePlist('PrivacyInfo.xcprivacy');
  if (parsePlist('Oulfa.entitlements')[TIME_SENSITIVE_ENTITLEMENT] !== true) {
    throw new Error(
      `Oulfa.entitlements must grant ${TIME_SENSITIVE_ENTITLEMENT}`,
    );
  }
  console.log(
    `ios: the project and plists parse, with ${expectedFiles.length} expected files`,
  );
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
  const infoPlist = parsePlist('Info.plist');
  const sources = Object.values(config.dependencies).flatMap(({ root }) =>
    readIosSources(root),
  );
  assertEmpty(
    Object.entries(PURPOSE_KEYS_BY_SYMBOL)
      .filter(([symbol]) => sources.some((source) => source.includes(symbol)))
      .map(([, key]) => key)
      .filter((key) => !infoPlist[key]),
    'Info.plist lacks the purpose strings of these linked APIs',
  );
  console.log('ios: every linked protected API has a purpose string');
}
