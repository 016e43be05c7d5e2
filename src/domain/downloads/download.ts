/** A file that the server never changes: new content gets a new `url`. */
export interface RemoteFile {
  /** The path that the API returned. */
  url: string;
  mimeType: string;
  sizeBytes: number;
}

/** Downloads with the same group id are listed together, such as the episodes of a series. */
export interface DownloadGroup {
  id: string;
  title: string;
  tint: 'green' | 'gold' | 'blue' | 'clay' | 'plum';
  /** A Material Design Icons name. */
  icon?: string;
  arabicWord?: string | null;
}

/** An episode or a pack. It is stored as JSON beside its files, so it is readable offline. */
export interface DownloadRequest {
  id: string;
  /** Changes whenever `files` changes. */
  version: string;
  title: string;
  group: DownloadGroup;
  /** Position within the group. */
  order?: number;
  /** The `oulfa://` link that opens the content. */
  link?: string;
  files: RemoteFile[];
}

export type DownloadFailure =
  | 'network'
  | 'notFound'
  | 'server'
  | 'wrongType'
  | 'wrongSize'
  | 'diskFull'
  | 'interrupted'
  | 'missingFiles';

export interface PendingDownload {
  request: DownloadRequest;
  queueIndex: number;
  status: 'queued' | 'active' | 'failed';
  failure?: DownloadFailure;
}

/** During an update both fields are set, and `completed` stays readable until `pending` replaces it. */
export interface DownloadRecord {
  completed?: { request: DownloadRequest; downloadedAt: number };
  pending?: PendingDownload;
}

export type DownloadRecords = Readonly<Record<string, DownloadRecord>>;

/** Several verses or episodes may share one file. */
export function getUniqueFiles(files: RemoteFile[]): RemoteFile[] {
  return [...new Map(files.map((file) => [file.url, file])).values()];
}

export function sumFileSizes(files: RemoteFile[]): number {
  return getUniqueFiles(files).reduce((sum, file) => sum + file.sizeBytes, 0);
}

/** The completed request, then the pending one. */
export function listRecordRequests(record: DownloadRecord): DownloadRequest[] {
  return [record.completed, record.pending].flatMap((entry) =>
    entry ? [entry.request] : [],
  );
}
