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
  /** Of an episode or a guide recording. */
  durationSec?: number;
  /** The sound of a video, which can be downloaded instead of `files`. */
  audioRendition?: RemoteFile;
  /** True when `files` holds `audioRendition`. */
  isAudioOnly?: boolean;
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

export interface CompletedDownload {
  request: DownloadRequest;
  downloadedAt: number;
  /** For a pack: the file of each track, by `getTrackKey`, which outlives the track's URL. */
  urlsByTrackKey?: Record<string, string>;
}

/** During an update `completed` stays readable until `pending` replaces it. */
export interface DownloadRecord {
  completed?: CompletedDownload;
  pending?: PendingDownload;
  /** What the server now offers in place of `completed`. */
  update?: DownloadRequest;
  /** True when the app requested it: a followed series' episode, or the Quran's text. */
  isAutomatic?: boolean;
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

export function listRecordFiles(record: DownloadRecord): RemoteFile[] {
  return listRecordRequests(record).flatMap(({ files }) => files);
}

/** The audio rendition of a video. Any other request is returned as it is. */
export function toAudioOnly(request: DownloadRequest): DownloadRequest {
  const file = request.audioRendition;
  return file
    ? { ...request, version: file.url, files: [file], isAudioOnly: true }
    : request;
}

/** `request` in the rendition that was chosen for `record`. */
export function matchRendition(
  request: DownloadRequest,
  record: DownloadRecord | undefined,
): DownloadRequest {
  const chosen = (record?.pending ?? record?.completed)?.request;
  return chosen?.isAudioOnly ? toAudioOnly(request) : request;
}
