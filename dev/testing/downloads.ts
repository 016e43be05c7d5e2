import type {
  DownloadRequest,
  RemoteFile,
} from '../../src/domain/downloads/download';
import type { DownloadManager } from '../../src/services/downloads/createDownloadManager';
import type { MemoryFileSystem } from '../memory/createMemoryFileSystem';

export function createRemoteFile(name: string): RemoteFile {
  return {
    url: `/media/${name}/audio.mp3`,
    mimeType: 'audio/mpeg',
    sizeBytes: 1_000_000,
  };
}

export function createDownloadRequest(
  id: string,
  overrides: Partial<DownloadRequest> = {},
): DownloadRequest {
  return {
    id,
    version: '1',
    title: `Épisode ${id}`,
    group: { id: 'series', title: 'Apprendre la prière', tint: 'green' },
    files: [createRemoteFile(id)],
    ...overrides,
  };
}

function listOfferedFiles({
  files,
  audioRendition,
}: DownloadRequest): RemoteFile[] {
  return audioRendition ? [...files, audioRendition] : files;
}

/** Makes the server answer each file of `requests` with its declared type and size. */
export function serveRequests(
  fileSystem: MemoryFileSystem,
  requests: DownloadRequest[],
): void {
  for (const file of requests.flatMap(listOfferedFiles)) {
    const { url, mimeType: contentType, sizeBytes } = file;
    fileSystem.serve(url, { contentType, sizeBytes });
  }
}

/** The in-memory file system runs on microtasks, so one macrotask ends all that is not stalled. */
export async function waitUntilIdle(downloads: DownloadManager): Promise<void> {
  await downloads.ready;
  await new Promise((resolve) => setTimeout(resolve));
}
