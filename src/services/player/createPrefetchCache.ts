import { getFileKey, getFileName } from '../../domain/downloads/fileName';
import { getMimeType } from '../../platform/fileSystem';
import type { CoreServices } from '../createCoreServices';

const DIRECTORY = 'prefetch';
/** Enough for a repeated range of verses to be fetched once. */
const MAX_FILE_COUNT = 30;

/**
 * The next verses as local files. iOS opens a queued track only when the previous one ends, so a
 * streamed one would start after a round trip to the server.
 */
export interface PrefetchCache {
  findUri(url: string): string | undefined;
  /** Resolves whether or not the file could be fetched: it is then streamed. */
  load(url: string): Promise<void>;
}

export function createPrefetchCache({
  adapters: { fileSystem },
  api,
  reportError,
}: CoreServices): PrefetchCache {
  /** Least recently requested first. */
  const pathsByUrl = new Map<string, string>();
  const transfersByUrl = new Map<string, Promise<void>>();
  const cleanup = fileSystem.remove(DIRECTORY).catch(reportError);

  async function fetchFile(url: string): Promise<void> {
    await cleanup;
    const partialPath = `${DIRECTORY}/partial/${getFileKey(url)}`;
    const result = await fileSystem
      .download({ url: api.resolveUrl(url), path: partialPath })
      .catch(() => null);
    const mimeType = result?.statusCode === 200 ? getMimeType(result) : '';
    if (!mimeType.startsWith('audio/')) return fileSystem.remove(partialPath);

    const path = `${DIRECTORY}/${getFileName(url, mimeType)}`;
    await fileSystem.move(partialPath, path);
    pathsByUrl.set(url, path);
    const evicted = [...pathsByUrl].slice(0, -MAX_FILE_COUNT);
    for (const [evictedUrl, evictedPath] of evicted) {
      pathsByUrl.delete(evictedUrl);
      await fileSystem.remove(evictedPath);
    }
  }

  return {
    findUri(url) {
      const path = pathsByUrl.get(url);
      return path && fileSystem.getUri(path);
    },

    async load(url) {
      const path = pathsByUrl.get(url);
      if (path) {
        pathsByUrl.delete(url);
        pathsByUrl.set(url, path);
        return;
      }
      const transfer =
        transfersByUrl.get(url) ??
        fetchFile(url)
          .catch(reportError)
          .finally(() => transfersByUrl.delete(url));
      transfersByUrl.set(url, transfer);
      await transfer;
    },
  };
}
