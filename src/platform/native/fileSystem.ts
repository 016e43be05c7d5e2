import { Platform } from 'react-native';
import RNFS from 'react-native-fs';
import {
  toRangeHeaders,
  TRANSFER_IDLE_TIMEOUT_MS,
  type FileSystem,
  type TransferOptions,
  type TransferResult,
} from '../fileSystem';

const PROGRESS_INTERVAL_MS = 250;
// iOS applies `backgroundTimeout` to the whole transfer, and its default is one hour.
const TRANSFER_TOTAL_TIMEOUT_MS = 24 * 60 * 60 * 1000;

function resolvePath(path: string): string {
  return `${RNFS.DocumentDirectoryPath}/${path}`;
}

function getUri(path: string): string {
  return `file://${encodeURI(resolvePath(path))}`;
}

async function remove(path: string): Promise<void> {
  if (await RNFS.exists(resolvePath(path))) {
    await RNFS.unlink(resolvePath(path));
  }
}

/** Returns the absolute path. */
async function createParentDirectory(path: string): Promise<string> {
  const absolutePath = resolvePath(path);
  await RNFS.mkdir(absolutePath.slice(0, absolutePath.lastIndexOf('/')), {
    NSURLIsExcludedFromBackupKey: true,
  });
  return absolutePath;
}

/** Returns the absolute path. On iOS, a copy or move fails if its target exists. */
async function prepareTarget(path: string): Promise<string> {
  await remove(path);
  return createParentDirectory(path);
}

function findContentType(headers: Record<string, string>): string | null {
  const header = Object.entries(headers).find(
    ([name]) => name.toLowerCase() === 'content-type',
  );
  return header?.[1] ?? null;
}

async function download({
  url,
  path,
  range,
  signal,
  onProgress,
}: TransferOptions): Promise<TransferResult> {
  const toFile = await prepareTarget(path);
  if (signal?.aborted) throw new Error(`Download of ${url} was aborted`);

  return new Promise((resolve, reject) => {
    let contentType: string | null = null;
    const job = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers: toRangeHeaders(range),
      connectionTimeout: TRANSFER_IDLE_TIMEOUT_MS,
      readTimeout: TRANSFER_IDLE_TIMEOUT_MS,
      backgroundTimeout: TRANSFER_TOTAL_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      begin: ({ headers }) => {
        contentType = findContentType(headers ?? {});
      },
      progress: ({ bytesWritten }) => onProgress?.(bytesWritten),
      // On iOS, an interruption that has resume data calls this and never settles `job.promise`.
      resumable: () => reject(new Error(`Download of ${url} was interrupted`)),
    });
    // Android notices `stopDownload` only when the next bytes arrive, so do not wait for it.
    const abortJob = () => {
      RNFS.stopDownload(job.jobId);
      reject(new Error(`Download of ${url} was aborted`));
    };
    signal?.addEventListener('abort', abortJob);
    job.promise
      .finally(() => signal?.removeEventListener('abort', abortJob))
      .then(
        ({ statusCode, bytesWritten }) =>
          resolve({ statusCode, contentType, sizeBytes: bytesWritten }),
        reject,
      );
  });
}

export function createNativeFileSystem(): FileSystem {
  return {
    getUri,

    async listFiles(directory) {
      if (!(await RNFS.exists(resolvePath(directory)))) return [];
      const entries = await RNFS.readDir(resolvePath(directory));
      return entries
        .filter((entry) => entry.isFile())
        .map((entry) => ({ name: entry.name, sizeBytes: entry.size }));
    },

    readText: (path) => RNFS.readFile(resolvePath(path), 'utf8'),

    async writeText(path, text) {
      await RNFS.writeFile(await prepareTarget(path), text, 'utf8');
    },

    async copyFromUri(sourceUri, path) {
      // Android parses the source as a URI; iOS takes it as a plain path.
      const source =
        Platform.OS === 'ios' ? decodeURIComponent(sourceUri) : sourceUri;
      await RNFS.copyFile(source, await prepareTarget(path));
    },

    appendToFormData(formData, fieldName, path) {
      // Android refuses a file part without a type, and a server reads one without a name as text.
      formData.append(fieldName, {
        uri: getUri(path),
        name: fieldName,
        type: 'application/octet-stream',
      });
    },

    async move(sourcePath, targetPath) {
      const absoluteTargetPath = await prepareTarget(targetPath);
      await RNFS.moveFile(resolvePath(sourcePath), absoluteTargetPath);
    },

    async append(sourcePath, targetPath) {
      // The library has no file-to-file append.
      const content = await RNFS.readFile(resolvePath(sourcePath), 'base64');
      const absoluteTargetPath = await createParentDirectory(targetPath);
      await RNFS.appendFile(absoluteTargetPath, content, 'base64');
    },

    remove,
    getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
    download,
  };
}
