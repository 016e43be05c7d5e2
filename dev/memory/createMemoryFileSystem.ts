import type {
  ByteRange,
  FileSystem,
  TransferOptions,
  TransferResult,
} from '../../src/platform/fileSystem';

export interface MemoryFile {
  text: string;
  sizeBytes: number;
}

export interface FileResponse {
  statusCode?: number;
  contentType?: string;
  text?: string;
  /** Defaults to the UTF-8 length of `text`. */
  sizeBytes?: number;
  /** What happens after `sizeBytes` have arrived. A stalled transfer ends only when aborted. */
  outcome?: 'complete' | 'disconnect' | 'stall';
  /** Answers a range request with the whole file, as some proxies do. */
  ignoresRange?: boolean;
}

export interface MemoryFileSystem extends FileSystem {
  files: Map<string, MemoryFile>;
  requestedUrls: string[];
  requestedRanges: ByteRange[];
  /** Tests may change these two. */
  capacityBytes: number;
  documentsDirectory: string;
  /** Sets the response to URLs that end with `url`. Any other URL answers 404. */
  serve(url: string, response: FileResponse): void;
}

function createFile(text: string, sizeBytes?: number): MemoryFile {
  return { text, sizeBytes: sizeBytes ?? new Blob([text]).size };
}

function waitForAbort(signal?: AbortSignal): Promise<unknown> {
  return new Promise((resolve) => signal?.addEventListener('abort', resolve));
}

export function createMemoryFileSystem(): MemoryFileSystem {
  const files = new Map<string, MemoryFile>();
  const responses = new Map<string, FileResponse>();

  function getFile(path: string): MemoryFile {
    const file = files.get(path);
    if (!file) throw new Error(`No file at path ${path}`);
    return file;
  }

  function getFreeBytes(): number {
    return [...files.values()].reduce(
      (freeBytes, file) => freeBytes - file.sizeBytes,
      fileSystem.capacityBytes,
    );
  }

  function assertSpace(path: string, sizeBytes: number): void {
    if (sizeBytes > getFreeBytes()) {
      throw new Error(`No space left for ${sizeBytes} bytes at ${path}`);
    }
  }

  function writeFile(path: string, file: MemoryFile): void {
    assertSpace(path, file.sizeBytes);
    files.set(path, file);
  }

  async function download(options: TransferOptions): Promise<TransferResult> {
    const { url, path, range, signal, onProgress } = options;
    if (signal?.aborted) throw new Error(`Download of ${url} was aborted`);
    fileSystem.requestedUrls.push(url);
    if (range) fileSystem.requestedRanges.push(range);
    const {
      statusCode = 200,
      contentType = null,
      text = '',
      sizeBytes,
      outcome = 'complete',
      ignoresRange = false,
    } = [...responses].find(([suffix]) => url.endsWith(suffix))?.[1] ?? {
      statusCode: 404,
    };
    if (statusCode >= 300) return { statusCode, contentType, sizeBytes: 0 };

    const file = createFile(text, sizeBytes);
    const isRange = range !== undefined && !ignoresRange;
    if (isRange) {
      const endOffset = Math.min(file.sizeBytes, range.end + 1);
      file.sizeBytes = Math.max(0, endOffset - range.start);
    }
    writeFile(path, file);
    onProgress?.(file.sizeBytes);
    if (outcome === 'stall') await waitForAbort(signal);
    if (outcome !== 'complete') {
      throw new Error(`Download of ${url} ended with outcome ${outcome}`);
    }
    return {
      statusCode: isRange ? 206 : statusCode,
      contentType,
      sizeBytes: file.sizeBytes,
    };
  }

  const fileSystem: MemoryFileSystem = {
    files,
    requestedUrls: [],
    requestedRanges: [],
    capacityBytes: 64e9,
    documentsDirectory: '/documents',
    serve: (url, response) => responses.set(url, response),
    getUri: (path) => `file://${fileSystem.documentsDirectory}/${path}`,
    listFiles: async (directory) =>
      [...files]
        .filter(([path]) => path.replace(/\/[^/]*$/, '') === directory)
        .map(([path, { sizeBytes }]) => ({
          name: path.slice(directory.length + 1),
          sizeBytes,
        })),
    readText: async (path) => getFile(path).text,
    writeText: async (path, text) => writeFile(path, createFile(text)),
    // The copy holds its source's URI, so that a test can tell which file was copied.
    copyFromUri: async (sourceUri, path) =>
      writeFile(path, createFile(sourceUri)),
    appendToFormData: (formData, fieldName, path) =>
      formData.append(fieldName, getFile(path).text),
    async move(sourcePath, targetPath) {
      files.set(targetPath, getFile(sourcePath));
      files.delete(sourcePath);
    },
    async append(sourcePath, targetPath) {
      const source = getFile(sourcePath);
      assertSpace(targetPath, source.sizeBytes);
      const target = files.get(targetPath) ?? createFile('');
      files.set(
        targetPath,
        createFile(
          target.text + source.text,
          target.sizeBytes + source.sizeBytes,
        ),
      );
    },
    async remove(path) {
      for (const filePath of [...files.keys()]) {
        if (filePath === path || filePath.startsWith(`${path}/`)) {
          files.delete(filePath);
        }
      }
    },
    getFreeBytes: async () => getFreeBytes(),
    download,
  };
  return fileSystem;
}
