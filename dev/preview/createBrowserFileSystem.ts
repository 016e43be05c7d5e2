import { createStore, del, entries, set } from 'idb-keyval';
import type { FileSystem } from '../../src/platform/fileSystem';
import { fetchFile } from './fetchFile';

/** Files as blobs in IndexedDB. `getUri` is synchronous, so each blob's handle is kept in memory. */
export async function createBrowserFileSystem(): Promise<FileSystem> {
  const database = createStore('oulfa-files', 'files');
  const blobs = new Map(await entries<string, Blob>(database));
  const objectUrls = new WeakMap<Blob, string>();

  function getBlob(path: string): Blob {
    const blob = blobs.get(path);
    if (!blob) throw new Error(`No file at path ${path}`);
    return blob;
  }

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    await set(path, blob, database);
    blobs.set(path, blob);
  }

  async function remove(path: string): Promise<void> {
    for (const filePath of [...blobs.keys()]) {
      if (filePath === path || filePath.startsWith(`${path}/`)) {
        blobs.delete(filePath);
        await del(filePath, database);
      }
    }
  }

  return {
    getUri(path) {
      const blob = blobs.get(path);
      // As on a phone, a missing file has a URI that fails to load.
      if (!blob) return `blob:${path}`;
      const objectUrl = objectUrls.get(blob) ?? URL.createObjectURL(blob);
      objectUrls.set(blob, objectUrl);
      return objectUrl;
    },

    listFiles: async (directory) =>
      [...blobs]
        .filter(([path]) => path.replace(/\/[^/]*$/, '') === directory)
        .map(([path, blob]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes: blob.size,
        })),

    readText: async (path) => getBlob(path).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),

    async copyFromUri(sourceUri, path) {
      await writeBlob(path, await (await fetch(sourceUri)).blob());
    },

    appendToFormData: (formData, fieldName, path) =>
      formData.append(fieldName, getBlob(path)),

    async move(sourcePath, targetPath) {
      await writeBlob(targetPath, getBlob(sourcePath));
      await remove(sourcePath);
    },

    async append(sourcePath, targetPath) {
      const source = getBlob(sourcePath);
      const parts = [blobs.get(targetPath) ?? '', source];
      await writeBlob(targetPath, new Blob(parts, { type: source.type }));
    },

    remove,

    async getFreeBytes() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate();
      return quota - usage;
    },

    async download(options) {
      const { response, blob } = await fetchFile(options);
      if (response.ok) await writeBlob(options.path, blob);
      return {
        statusCode: response.status,
        contentType: response.headers.get('Content-Type'),
        sizeBytes: blob.size,
      };
    },
  };
}
