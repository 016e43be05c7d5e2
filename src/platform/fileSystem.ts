/** A transfer fails once no byte has arrived for this long. */
export const TRANSFER_IDLE_TIMEOUT_MS = 15_000;

export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** Both offsets are inclusive, as in HTTP. */
export interface ByteRange {
  start: number;
  end: number;
}

export function toRangeHeaders(range?: ByteRange): Record<string, string> {
  return range ? { Range: `bytes=${range.start}-${range.end}` } : {};
}

export interface TransferOptions {
  /** Absolute URL. */
  url: string;
  path: string;
  /** A server that supports ranges answers 206. iOS then reports no progress. */
  range?: ByteRange;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export interface TransferResult {
  statusCode: number;
  /** The Content-Type header, with its parameters. */
  contentType: string | null;
  sizeBytes: number;
}

export function getMimeType({ contentType }: TransferResult): string {
  return contentType?.split(';')[0]?.trim().toLowerCase() ?? '';
}

/**
 * The app's private files, excluded from backups. Every path is relative to the documents
 * directory. A write creates the parent directories and replaces an existing file.
 */
export interface FileSystem {
  /** The URI that a player, image or upload loads. Never persist it: the iOS container moves. */
  getUri(path: string): string;
  /** The files directly inside `directory`; none if it does not exist. */
  listFiles(directory: string): Promise<FileEntry[]>;
  readText(path: string): Promise<string>;
  writeText(path: string, text: string): Promise<void>;
  /** Copies a file that a picker returned. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  /** Adds the file to a multipart body, without reading it into JavaScript memory. */
  appendToFormData(formData: FormData, fieldName: string, path: string): void;
  move(sourcePath: string, targetPath: string): Promise<void>;
  /** Adds a file of a few megabytes at most to the end of another, which is created if absent. */
  append(sourcePath: string, targetPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. Resolves if `path` does not exist. */
  remove(path: string): Promise<void>;
  getFreeBytes(): Promise<number>;
  /**
   * Resolves for any HTTP status, and writes the body only for a 2xx. Rejects on a network error,
   * a write error, the idle timeout or an abort, and may then leave a partial file at `path`.
   */
  download(options: TransferOptions): Promise<TransferResult>;
}
