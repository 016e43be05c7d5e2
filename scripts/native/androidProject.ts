import { readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import type { NativeConfig } from './autolinking';
import { assertEmpty } from './commands';

interface Manifest {
  manifest: { 'uses-permission'?: { name: string }[] };
}

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tagName) => tagName === 'uses-permission',
});

function listPermissions(moduleDirectory: string): string[] {
  const filePath = path.join(moduleDirectory, 'src/main/AndroidManifest.xml');
  const text = readFileSync(filePath, 'utf8');
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(
      `${filePath}:${validation.err.line}: ${validation.err.msg}`,
    );
  }
  const { manifest } = parser.parse(text) as Manifest;
  return manifest['uses-permission']?.map(({ name }) => name) ?? [];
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
