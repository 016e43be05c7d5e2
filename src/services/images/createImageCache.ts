import pLimit from 'p-limit';
import type { FileEntry } from '../../platform/fileSystem';
import type { CoreServices } from '../createCoreServices';

const DIRECTORY = 'images';
const PARTIAL_DIRECTORY = 'partial-images';

/** Checked at launch, so that no image disappears from an open screen. */
export const IMAGE_CACHE_MAX_BYTES = 100e6;

/** A screen of covers, or a guide's steps, must leave connections free for the API. */
const MAX_CONCURRENT_TRANSFERS = 4;

/** A stored file is named `{download time in ms}_{key}`. */
const FILE_NAME_PREFIX = /^\d+_/;

/** Images of the server as files, by media path. A media path never changes content. */
export interface ImageCache {
  /** The URI of an image that is known to be stored. */
  findUri(path: string): string | undefined;
  /** Resolves to the URI of the stored image, after downloading it if necessary. */
  loadUri(path: string): Promise<string>;
  remove(path: string): Promise<void>;
}

function getKey(path: string): string {
  return path.replace(/[^\w.]+/g, '-');
}

function compareNewestFirst(first: FileEntry, second: FileEntry): number {
  return parseInt(second.name, 10) - parseInt(first.name, 10);
}

export function createImageCache({
  adapters: { fileSystem },
  api,
  reportError,
}: CoreServices): ImageCache {
  const filePathsByKey = new Map<string, string>();
  const limitTransfer = pLimit(MAX_CONCURRENT_TRANSFERS);

  async function indexStoredFiles(): Promise<void> {
    await fileSystem.remove(PARTIAL_DIRECTORY);
    const files = await fileSystem.listFiles(DIRECTORY);
    let totalBytes = 0;
    for (const { name, sizeBytes } of files.sort(compareNewestFirst)) {
      const filePath = `${DIRECTORY}/${name}`;
      totalBytes += sizeBytes;
      if (totalBytes > IMAGE_CACHE_MAX_BYTES) await fileSystem.remove(filePath);
      else filePathsByKey.set(name.replace(FILE_NAME_PREFIX, ''), filePath);
    }
  }

  const indexing = indexStoredFiles().catch(reportError);

  function findUri(path: string): string | undefined {
    const filePath = filePathsByKey.get(getKey(path));
    return filePath && fileSystem.getUri(filePath);
  }

  async function downloadImage(path: string): Promise<string> {
    const key = getKey(path);
    const partialPath = `${PARTIAL_DIRECTORY}/${key}`;
    const filePath = `${DIRECTORY}/${Date.now()}_${key}`;
    try {
      const { statusCode, contentType } = await fileSystem.download({
        url: api.resolveUrl(path),
        path: partialPath,
      });
      if (statusCode !== 200 || !contentType?.startsWith('image/')) {
        throw new Error(
          `Expected an image at ${path}, received status ${statusCode} and type ${contentType}`,
        );
      }
      await fileSystem.move(partialPath, filePath);
    } finally {
      await fileSystem.remove(partialPath);
    }
    filePathsByKey.set(key, filePath);
    return fileSystem.getUri(filePath);
  }

  return {
    findUri,
    async loadUri(path) {
      await indexing;
      return findUri(path) ?? limitTransfer(downloadImage, path);
    },
    async remove(path) {
      const filePath = filePathsByKey.get(getKey(path));
      filePathsByKey.delete(getKey(path));
      if (filePath) await fileSystem.remove(filePath);
    },
  };
}
