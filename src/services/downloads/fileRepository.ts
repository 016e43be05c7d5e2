import pLimit from 'p-limit';
import uuid from 'react-native-uuid';
import {
  listRecordFiles,
  type RemoteFile,
} from '../../domain/downloads/download';
import {
  getFileKey,
  getFileName,
  removeExtension,
} from '../../domain/downloads/fileName';
import type { FileEntry, FileSystem } from '../../platform/fileSystem';
import type { DownloadsStore } from '../../store/downloadsStore';

const FILES_DIRECTORY = 'downloads/files';
const PARTIAL_DIRECTORY = 'downloads/partial';
const TEMPORARY_DIRECTORY = 'downloads/temporary';

/** The downloaded files. The directory is their only index, so no storage entry lists them all. */
export interface FileRepository {
  load(): Promise<void>;
  findPath(url: string): string | null;
  /** The length of the prefix of `file` that earlier transfers have left at `getPartialPath`. */
  getPartialBytes(file: RemoteFile): Promise<number>;
  /** Moves a verified file from `sourcePath` into the repository. */
  storeFile(file: RemoteFile, sourcePath: string): Promise<void>;
  /** Removes the stored files whose size is not the one that the server declared. */
  removeDamagedFiles(): Promise<void>;
  /** Removes those of `files`, by default all, that no record lists, whole or partial. */
  removeUnreferencedFiles(files?: RemoteFile[]): Promise<void>;
}

export function createTemporaryPath(): string {
  return `${TEMPORARY_DIRECTORY}/${uuid.v4()}`;
}

export function getPartialPath({ url }: RemoteFile): string {
  return `${PARTIAL_DIRECTORY}/${getFileKey(url)}`;
}

export function createFileRepository(
  store: DownloadsStore,
  fileSystem: FileSystem,
): FileRepository {
  // Mutable: copying it for each stored file would make a long download quadratic.
  const entriesByKey = new Map<string, FileEntry>();
  // A file must not be stored while its previous copy is being removed.
  const runInOrder = pLimit(1);

  function addStoredBytes(byteCount: number): void {
    store.setState(({ storedBytes }) => ({
      storedBytes: storedBytes + byteCount,
    }));
  }

  function getReferencedFiles(): Map<string, RemoteFile> {
    const files = Object.values(store.getState().records).flatMap(
      listRecordFiles,
    );
    return new Map(files.map((file) => [getFileKey(file.url), file]));
  }

  async function removeFiles(keys: string[]): Promise<void> {
    const entries = keys.flatMap((key) => entriesByKey.get(key) ?? []);
    keys.forEach((key) => entriesByKey.delete(key));
    addStoredBytes(-sumEntrySizes(entries));
    await runInOrder(() =>
      Promise.all(
        entries.map(({ name }) =>
          fileSystem.remove(`${FILES_DIRECTORY}/${name}`),
        ),
      ),
    );
  }

  return {
    async load() {
      await fileSystem.remove(TEMPORARY_DIRECTORY);
      const entries = await fileSystem.listFiles(FILES_DIRECTORY);
      for (const entry of entries) {
        entriesByKey.set(removeExtension(entry.name), entry);
      }
      addStoredBytes(sumEntrySizes(entries));
    },

    findPath(url) {
      const entry = entriesByKey.get(getFileKey(url));
      return entry ? `${FILES_DIRECTORY}/${entry.name}` : null;
    },

    async getPartialBytes({ url }) {
      const entries = await fileSystem.listFiles(PARTIAL_DIRECTORY);
      const key = getFileKey(url);
      return entries.find(({ name }) => name === key)?.sizeBytes ?? 0;
    },

    async storeFile({ url, mimeType, sizeBytes }, sourcePath) {
      const name = getFileName(url, mimeType);
      await runInOrder(() =>
        fileSystem.move(sourcePath, `${FILES_DIRECTORY}/${name}`),
      );
      entriesByKey.set(getFileKey(url), { name, sizeBytes });
      addStoredBytes(sizeBytes);
    },

    removeDamagedFiles() {
      const damagedFiles = [...getReferencedFiles()].filter(
        ([key, file]) => entriesByKey.get(key)?.sizeBytes !== file.sizeBytes,
      );
      return removeFiles(damagedFiles.map(([key]) => key));
    },

    async removeUnreferencedFiles(files) {
      if (files?.length === 0) return;
      const partialEntries = await fileSystem.listFiles(PARTIAL_DIRECTORY);
      const referencedFiles = getReferencedFiles();
      const keys = new Set(
        files?.map(({ url }) => getFileKey(url)) ?? entriesByKey.keys(),
      );
      await removeFiles([...keys].filter((key) => !referencedFiles.has(key)));
      for (const { name } of partialEntries) {
        if (referencedFiles.has(name)) continue;
        await fileSystem.remove(`${PARTIAL_DIRECTORY}/${name}`);
      }
    },
  };
}

function sumEntrySizes(entries: FileEntry[]): number {
  return entries.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
