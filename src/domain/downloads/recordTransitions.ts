import {
  matchRendition,
  type DownloadFailure,
  type DownloadRecord,
  type DownloadRecords,
  type DownloadRequest,
  type PendingDownload,
} from './download';

export function queueRequest(
  record: DownloadRecord,
  offeredRequest: DownloadRequest,
  queueIndex: number,
): DownloadRecord {
  const request = matchRendition(offeredRequest, record);
  const { completed, pending } = record;
  if (completed?.request.version === request.version) {
    return { completed: { ...completed, request } };
  }
  const isAlreadyQueued =
    pending?.request.version === request.version && pending.status !== 'failed';
  if (isAlreadyQueued) return record;
  return { ...record, pending: { request, queueIndex, status: 'queued' } };
}

/**
 * Applies what the server now says of the record's item. Titles and order follow at once; a
 * downloaded file stays, with `update` set, and a file that was not downloaded yet is replaced.
 */
export function refreshRecord(
  record: DownloadRecord,
  offeredRequest: DownloadRequest,
): DownloadRecord {
  const request = matchRendition(offeredRequest, record);
  const { completed, pending, isAutomatic } = record;
  if (completed?.request.version === request.version) {
    return { completed: { ...completed, request }, isAutomatic };
  }
  const { title, group, order, link } = request;
  return {
    completed: completed && {
      ...completed,
      request: { ...completed.request, title, group, order, link },
    },
    pending:
      pending &&
      (pending.request.version === request.version
        ? { ...pending, request }
        : { request, queueIndex: pending.queueIndex, status: 'queued' }),
    update: completed && request,
    isAutomatic,
  };
}

export function setPendingStatus(
  record: DownloadRecord,
  status: PendingDownload['status'],
  failure?: DownloadFailure,
): DownloadRecord {
  if (!record.pending) return record;
  return { ...record, pending: { ...record.pending, status, failure } };
}

export function completeRecord(
  record: DownloadRecord,
  downloadedAt: number,
): DownloadRecord {
  const { pending, isAutomatic } = record;
  if (!pending) return record;
  return { completed: { request: pending.request, downloadedAt }, isAutomatic };
}

/** Corrects a stored record at launch, against the files that are really on disk. */
export function recoverRecord(
  record: DownloadRecord,
  isStored: (url: string) => boolean,
): DownloadRecord {
  const { completed, pending, isAutomatic } = record;
  if (completed?.request.files.some(({ url }) => !isStored(url))) {
    return {
      pending: {
        request: (pending ?? completed).request,
        queueIndex: 0,
        status: 'failed',
        failure: 'missingFiles',
      },
      isAutomatic,
    };
  }
  return pending?.status === 'active'
    ? setPendingStatus(record, 'queued')
    : record;
}

/** In queue order. */
export function listPendingDownloads(
  records: DownloadRecords,
): PendingDownload[] {
  return Object.values(records)
    .flatMap(({ pending }) => pending ?? [])
    .sort((first, second) => first.queueIndex - second.queueIndex);
}
