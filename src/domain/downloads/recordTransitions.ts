import type {
  DownloadFailure,
  DownloadRecord,
  DownloadRecords,
  DownloadRequest,
  PendingDownload,
} from './download';

export function queueRequest(
  record: DownloadRecord | undefined,
  request: DownloadRequest,
  queueIndex: number,
): DownloadRecord {
  if (record?.completed?.request.version === request.version) {
    return { completed: { ...record.completed, request } };
  }
  const isAlreadyQueued =
    record?.pending?.request.version === request.version &&
    record.pending.status !== 'failed';
  if (isAlreadyQueued) return record;
  return { ...record, pending: { request, queueIndex, status: 'queued' } };
}

export function setPendingStatus(
  record: DownloadRecord,
  status: PendingDownload['status'],
  failure?: DownloadFailure,
): DownloadRecord {
  if (!record.pending) return record;
  return { ...record, pending: { ...record.pending, status, failure } };
}

/** Corrects a stored record at launch, against the files that are really on disk. */
export function recoverRecord(
  record: DownloadRecord,
  isStored: (url: string) => boolean,
): DownloadRecord {
  const { completed, pending } = record;
  if (completed?.request.files.some(({ url }) => !isStored(url))) {
    return {
      pending: {
        request: (pending ?? completed).request,
        queueIndex: 0,
        status: 'failed',
        failure: 'missingFiles',
      },
    };
  }
  return pending?.status === 'active'
    ? setPendingStatus(record, 'failed', 'interrupted')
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
