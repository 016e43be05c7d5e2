import type {
  DownloadFailure,
  RemoteFile,
} from '../../domain/downloads/download';
import {
  getMimeType,
  type ByteRange,
  type FileSystem,
  type TransferResult,
} from '../../platform/fileSystem';
import {
  createTemporaryPath,
  getPartialPath,
  type FileRepository,
} from './fileRepository';

/**
 * A larger file is fetched in ranges of this size, because iOS keeps nothing of an interrupted
 * transfer. An interruption then loses one range at most.
 */
export const RANGE_BYTES = 4_000_000;
const RETRY_DELAYS_MS = [1_000, 3_000, 10_000];

export interface TransferContext {
  fileSystem: FileSystem;
  repository: FileRepository;
  resolveUrl: (url: string) => string;
  signal: AbortSignal;
}

function verifyTransfer(
  file: RemoteFile,
  range: ByteRange | undefined,
  result: TransferResult,
): DownloadFailure | null {
  const { statusCode, sizeBytes } = result;
  if (statusCode === 404) return 'notFound';
  const isRange = range !== undefined && statusCode === 206;
  if (statusCode !== 200 && !isRange) return 'server';
  if (getMimeType(result) !== file.mimeType) return 'wrongType';
  const expectedBytes = isRange ? range.end - range.start + 1 : file.sizeBytes;
  return sizeBytes === expectedBytes ? null : 'wrongSize';
}

/** Resolves early when `signal` is aborted. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(endDelay, delayMs);
    function endDelay(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', endDelay);
      resolve();
    }
    signal.addEventListener('abort', endDelay);
  });
}

/** Fetches `range`, or else the whole file, and stores the file once it is complete. */
async function fetchRange(
  { fileSystem, repository, resolveUrl, signal }: TransferContext,
  file: RemoteFile,
  range: ByteRange | undefined,
  onProgress: (receivedBytes: number) => void,
): Promise<DownloadFailure | null> {
  const path = createTemporaryPath();
  const url = resolveUrl(file.url);
  try {
    const result = await fileSystem
      .download({ url, path, range, signal, onProgress })
      .catch(() => null);
    const failure = result ? verifyTransfer(file, range, result) : 'network';
    if (failure === 'network' || failure === 'wrongSize') {
      // Neither platform gives a full disk an error code of its own.
      const missingBytes = file.sizeBytes - (range?.start ?? 0);
      if ((await fileSystem.getFreeBytes()) < missingBytes) return 'diskFull';
    }
    if (failure) return failure;

    const partialPath = getPartialPath(file);
    if (range && result?.statusCode === 206) {
      try {
        await fileSystem.append(path, partialPath);
      } catch (error) {
        const freeBytes = await fileSystem.getFreeBytes();
        if (freeBytes < result.sizeBytes) return 'diskFull';
        throw error;
      }
    } else {
      await repository.storeFile(file, path);
      // A proxy may ignore the range and send the whole file.
      if (range) await fileSystem.remove(partialPath);
    }
    return null;
  } finally {
    await fileSystem.remove(path);
  }
}

async function retryNetworkFailures(
  attempt: () => Promise<DownloadFailure | null>,
  signal: AbortSignal,
): Promise<DownloadFailure | null> {
  for (const delayMs of RETRY_DELAYS_MS) {
    const failure = await attempt();
    if (failure !== 'network' || signal.aborted) return failure;
    await waitForDelay(delayMs, signal);
  }
  return attempt();
}

/** Resolves to null once `file` is verified and stored. It continues a partial file. */
export async function fetchFile(
  context: TransferContext,
  file: RemoteFile,
  onProgress: (receivedBytes: number) => void,
): Promise<DownloadFailure | null> {
  const { repository, signal } = context;
  const fetchWithRetries = (range?: ByteRange) =>
    retryNetworkFailures(
      () =>
        fetchRange(context, file, range, (receivedBytes) =>
          onProgress((range?.start ?? 0) + receivedBytes),
        ),
      signal,
    );
  if (file.sizeBytes <= RANGE_BYTES) return fetchWithRetries();

  let start = await repository.getPartialBytes(file);
  while (start < file.sizeBytes) {
    onProgress(start);
    const end = Math.min(start + RANGE_BYTES, file.sizeBytes) - 1;
    const failure = await fetchWithRetries({ start, end });
    if (failure || repository.findPath(file.url)) return failure;
    start = end + 1;
  }
  await repository.storeFile(file, getPartialPath(file));
  return null;
}
