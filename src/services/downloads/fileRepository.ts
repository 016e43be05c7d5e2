import uuid from 'react-native-uuid';
import {
  listRecordRequests,
  type DownloadFailure,
  type RemoteFile,
} from '../../domain/downloads/download';
import {
  getFileKey,
  getFileName,
  removeExtension,
} from '../../domain/downloads/fileName';
import type {
  FileEntry,
  FileSystem,
  TransferOptions,
  TransferResult,
} from '../../platform/fileSystem';
import type { DownloadsStore } from '../../store/downloadsStore';

const FILES_DIRECTORY = 'downloads/files';
const TEMPORARY_DIRECTORY = 'downloads/temporary';

/** The downloaded files. The directory is their only index, so no storage entry lists them all. */
export interface FileRepository {
  load(): Promise<void>;
  findPath(url: string): string | null;
  hasSpaceFor(sizeBytes: number): Promise<boolean>;
  /** Resolves to null once `file` is verified and stored. */
  fetchFile(
    file: RemoteFile,
    options: Pick<TransferOptions, 'signal' | 'onProgress'>,
  ): Promise<DownloadFailure | null>;
  /** Removes the stored files whose size is not the one that the server declared. */
  removeDamagedFiles(): Promise<void>;
  /** Spares a file found by `load` until a record has listed it or `releaseFiles` is called. */
  removeUnreferencedFiles(): Promise<void>;
  releaseFiles(): void;
}

function verifyTransfer(
  file: RemoteFile,
  { statusCode, contentType, sizeBytes }: TransferResult,
): DownloadFailure | null {
  if (statusCode === 404) return 'notFound';
  if (statusCode !== 200) return 'server';
  const mimeType = contentType?.split(';')[0]?.trim().toLowerCase();
  if (mimeType !== file.mimeType) return 'wrongType';
  return sizeBytes === file.sizeBytes ? null : 'wrongSize';
}

export function createFileRepository(
  store: DownloadsStore,
  fileSystem: FileSystem,
  resolveUrl: (url: string) => string,
): FileRepository {
  let pendingRemovals: Promise<unknown> = Promise.resolve();
  let retainedKeys = new Set<string>();

  async function hasSpaceFor(sizeBytes: number): Promise<boolean> {
    return (await fileSystem.getFreeBytes()) >= sizeBytes;
  }

  async function storeFile(file: RemoteFile, temporaryPath: string) {
    const name = getFileName(file.url, file.mimeType);
    // A removal of the same file may still be running.
    await pendingRemovals;
    await fileSystem.move(temporaryPath, `${FILES_DIRECTORY}/${name}`);
    store.setState(({ storedFiles }) => ({
      storedFiles: new Map(storedFiles).set(getFileKey(file.url), {
        name,
        sizeBytes: file.sizeBytes,
      }),
    }));
  }

  /** The files that the records list, by key. */
  function getReferencedFiles(): Map<string, RemoteFile> {
    const files = Object.values(store.getState().records)
      .flatMap(listRecordRequests)
      .flatMap((request) => request.files);
    return new Map(files.map((file) => [getFileKey(file.url), file]));
  }

  async function removeFiles(
    predicate: (key: string, entry: FileEntry) => boolean,
  ): Promise<void> {
    const keptFiles = new Map(store.getState().storedFiles);
    const removals: Promise<void>[] = [];
    for (const [key, entry] of store.getState().storedFiles) {
      if (!predicate(key, entry)) continue;
      keptFiles.delete(key);
      removals.push(fileSystem.remove(`${FILES_DIRECTORY}/${entry.name}`));
    }
    store.setState({ storedFiles: keptFiles });
    pendingRemovals = Promise.allSettled([pendingRemovals, ...removals]);
    await Promise.all(removals);
  }

  return {
    hasSpaceFor,

    async load() {
      await fileSystem.remove(TEMPORARY_DIRECTORY);
      const entries = await fileSystem.listFiles(FILES_DIRECTORY);
      const storedFiles = new Map(
        entries.map((entry) => [removeExtension(entry.name), entry]),
      );
      retainedKeys = new Set(storedFiles.keys());
      store.setState({ storedFiles });
    },

    findPath(url) {
      const entry = store.getState().storedFiles.get(getFileKey(url));
      return entry ? `${FILES_DIRECTORY}/${entry.name}` : null;
    },

    async fetchFile(file, options) {
      const path = `${TEMPORARY_DIRECTORY}/${uuid.v4()}`;
      try {
        const result = await fileSystem
          .download({ ...options, url: resolveUrl(file.url), path })
          .catch(() => null);
        const failure = result ? verifyTransfer(file, result) : 'network';
        if (!failure) await storeFile(file, path);
        // Neither platform gives a full disk an error code of its own.
        const isTruncated = failure === 'network' || failure === 'wrongSize';
        return isTruncated && !(await hasSpaceFor(file.sizeBytes))
          ? 'diskFull'
          : failure;
      } finally {
        await fileSystem.remove(path);
      }
    },

    removeDamagedFiles() {
      const files = getReferencedFiles();
      return removeFiles(
        (key, { sizeBytes }) =>
          files.has(key) && files.get(key)?.sizeBytes !== sizeBytes,
      );
    },

    removeUnreferencedFiles() {
      const files = getReferencedFiles();
      for (const key of files.keys()) retainedKeys.delete(key);
      return removeFiles((key) => !files.has(key) && !retainedKeys.has(key));
    },

    releaseFiles: () => retainedKeys.clear(),
  };
}
