import path from 'node:path';
import type { FakeModules, NativeContext } from './nativeContext';

export const DOCUMENTS_DIRECTORY = '/documents';

function toRelativePath(absolutePath: string): string {
  return path.posix.relative(DOCUMENTS_DIRECTORY, absolutePath);
}

export function createStorageModules({
  state: { storage, keychain, files },
}: NativeContext): FakeModules {
  function listPaths(absolutePath: string): string[] {
    const prefix = toRelativePath(absolutePath);
    return Object.keys(files).filter(
      (filePath) => filePath === prefix || filePath.startsWith(`${prefix}/`),
    );
  }

  return {
    RNAsyncStorage: {
      getKeys: async () => Object.keys(storage),
      getValues: async (_database: string, keys: string[]) =>
        keys.map((key) => ({ key, value: storage[key] ?? null })),
      async setValues(
        _database: string,
        entries: { key: string; value: string }[],
      ) {
        for (const { key, value } of entries) storage[key] = value;
        return entries;
      },
      removeValues: async (_database: string, keys: string[]) =>
        keys.forEach((key) => delete storage[key]),
    },
    RNKeychainManager: {
      getGenericPasswordForOptions: async ({ service }: { service: string }) =>
        service in keychain && { password: keychain[service] },
      async setGenericPasswordForOptions(
        { service }: { service: string },
        _username: string,
        password: string,
      ) {
        keychain[service] = password;
        return { service };
      },
      resetGenericPasswordForOptions: async ({
        service,
      }: {
        service: string;
      }) => delete keychain[service],
    },
    RNFSManager: {
      RNFSDocumentDirectoryPath: DOCUMENTS_DIRECTORY,
      RNFSFileTypeRegular: 0,
      exists: async (absolutePath: string) =>
        listPaths(absolutePath).length > 0,
      readDir: async (directory: string) =>
        listPaths(directory)
          .filter(
            (filePath) =>
              path.posix.dirname(filePath) === toRelativePath(directory),
          )
          .map((filePath) => ({
            name: path.posix.basename(filePath),
            size: files[filePath]!.sizeBytes,
            type: 0,
          })),
      readFile: async (absolutePath: string) =>
        Buffer.from(files[toRelativePath(absolutePath)]!.text).toString(
          'base64',
        ),
      unlink: async (absolutePath: string) =>
        listPaths(absolutePath).forEach((filePath) => delete files[filePath]),
      getFSInfo: async () => ({ freeSpace: 64e9 }),
      downloadFile: () => Promise.reject(new Error('Network request failed')),
    },
  };
}
