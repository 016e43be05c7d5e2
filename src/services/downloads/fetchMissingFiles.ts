import pLimit from 'p-limit';
import {
  getUniqueFiles,
  sumFileSizes,
  type DownloadFailure,
  type RemoteFile,
} from '../../domain/downloads/download';
import { fetchFile, RANGE_BYTES, type TransferContext } from './fetchFile';

const MAX_CONCURRENT_TRANSFERS = 4;

/** After one of these, the remaining files would fail too. */
const FATAL_FAILURES: DownloadFailure[] = ['network', 'diskFull'];

async function hasSpaceFor(
  { fileSystem, repository }: TransferContext,
  files: RemoteFile[],
): Promise<boolean> {
  let missingBytes = sumFileSizes(files);
  for (const file of files.filter(({ sizeBytes }) => sizeBytes > RANGE_BYTES)) {
    missingBytes -= await repository.getPartialBytes(file);
  }
  return (await fileSystem.getFreeBytes()) >= missingBytes;
}

/** Fetches the files that are not stored yet. Resolves to the first failure, or null. */
export async function fetchMissingFiles(
  context: TransferContext,
  files: RemoteFile[],
  onProgress: (receivedBytes: number) => void,
): Promise<DownloadFailure | null> {
  const missingFiles = getUniqueFiles(files).filter(
    ({ url }) => !context.repository.findPath(url),
  );
  if (!(await hasSpaceFor(context, missingFiles))) return 'diskFull';

  const failures: DownloadFailure[] = [];
  let receivedBytes = sumFileSizes(files) - sumFileSizes(missingFiles);
  onProgress(receivedBytes);

  await pLimit(MAX_CONCURRENT_TRANSFERS).map(missingFiles, async (file) => {
    const isFatal = failures.some((cause) => FATAL_FAILURES.includes(cause));
    if (isFatal || context.signal.aborted) return;
    let fileBytes = 0;
    function reportFileBytes(byteCount: number): void {
      receivedBytes += byteCount - fileBytes;
      fileBytes = byteCount;
      onProgress(receivedBytes);
    }
    const failure = await fetchFile(context, file, reportFileBytes);
    reportFileBytes(failure ? 0 : file.sizeBytes);
    if (failure) failures.push(failure);
  });
  return failures[0] ?? null;
}
