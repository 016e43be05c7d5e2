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
  removeUnreferencedFiles(): Promise<void>;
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

  return {
    hasSpaceFor,

    async load() {
      await fileSystem.remove(TEMPORARY_DIRECTORY);
      const entries = await fileSystem.listFiles(FILES_DIRECTORY);
      store.setState({
        storedFiles: new Map(
          entries.map((entry) => [removeExtension(entry.name), entry]),
        ),
      });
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

    async removeUnreferencedFiles() {
      const { records, storedFiles } = store.getState();
      const referencedKeys = new Set(
        Object.values(records)
          .flatMap(listRecordRequests)
          .flatMap(({ files }) => files.map(({ url }) => getFileKey(url))),
      );
      const keptFiles = new Map(storedFiles);
      const removals: Promise<void>[] = [];
      for (const [key, { name }] of storedFiles) {
        if (referencedKeys.has(key)) continue;
        keptFiles.delete(key);
        removals.push(fileSystem.remove(`${FILES_DIRECTORY}/${name}`));
      }
      store.setState({ storedFiles: keptFiles });
      pendingRemovals = Promise.allSettled([pendingRemovals, ...removals]);
      await Promise.all(removals);
    },
  };
}
