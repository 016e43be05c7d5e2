import {
  getUniqueFiles,
  sumFileSizes,
  type DownloadFailure,
  type RemoteFile,
} from '../../domain/downloads/download';
import type { FileRepository } from './fileRepository';

const MAX_CONCURRENT_TRANSFERS = 4;

/** After one of these, the remaining files would fail too. */
const FATAL_FAILURES: DownloadFailure[] = ['network', 'diskFull'];

/** Fetches the files that are not stored yet. Resolves to the first failure, or null. */
export async function fetchMissingFiles(
  repository: FileRepository,
  files: RemoteFile[],
  signal: AbortSignal,
  onProgress: (receivedBytes: number) => void,
): Promise<DownloadFailure | null> {
  const missingFiles = getUniqueFiles(files).filter(
    ({ url }) => !repository.findPath(url),
  );
  const missingBytes = sumFileSizes(missingFiles);
  if (!(await repository.hasSpaceFor(missingBytes))) return 'diskFull';

  const failures: DownloadFailure[] = [];
  let receivedBytes = sumFileSizes(files) - missingBytes;
  onProgress(receivedBytes);

  async function fetchFile(file: RemoteFile): Promise<void> {
    let fileBytes = 0;
    function reportFileBytes(byteCount: number): void {
      receivedBytes += byteCount - fileBytes;
      fileBytes = byteCount;
      onProgress(receivedBytes);
    }
    const failure = await repository.fetchFile(file, {
      signal,
      onProgress: reportFileBytes,
    });
    reportFileBytes(failure ? 0 : file.sizeBytes);
    if (failure) failures.push(failure);
  }

  async function runWorker(): Promise<void> {
    while (!failures.some((failure) => FATAL_FAILURES.includes(failure))) {
      const file = missingFiles.shift();
      if (!file || signal.aborted) return;
      await fetchFile(file);
    }
  }

  await Promise.all(
    Array.from({ length: MAX_CONCURRENT_TRANSFERS }, runWorker),
  );
  return failures[0] ?? null;
}
