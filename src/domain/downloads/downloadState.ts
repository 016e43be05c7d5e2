import {
  matchRendition,
  sumFileSizes,
  type DownloadFailure,
  type DownloadRecord,
  type DownloadRecords,
  type DownloadRequest,
} from './download';

export type QueueBlocker = 'waitingForNetwork' | 'waitingForWifi';

/** What stops the user's downloads, and what stops those that the app requested. */
export type QueueBlockers = Record<'manual' | 'automatic', QueueBlocker | null>;

/** Which downloads may use a metered connection: none, those that the user requested, or all. */
export const MOBILE_DATA_POLICIES = ['never', 'manualOnly', 'always'] as const;

export type MobileDataPolicy = (typeof MOBILE_DATA_POLICIES)[number];

const IN_PROGRESS_STATUSES = [
  'active',
  'waitingForNetwork',
  'waitingForWifi',
  'queued',
] as const;

/** A set of downloads takes the first of these statuses that one of them has. */
const STATUS_PRECEDENCE = [
  ...IN_PROGRESS_STATUSES,
  'failed',
  'none',
  'outdated',
  'downloaded',
] as const;

export type DownloadStatus = (typeof STATUS_PRECEDENCE)[number];

export interface DownloadState {
  status: DownloadStatus;
  /** The cause of the first failure. */
  failure: DownloadFailure | null;
  failedCount: number;
}

export interface DownloadProgress {
  id: string;
  receivedBytes: number;
}

export function getQueueBlockers(
  { isOnline, isUnmetered }: { isOnline: boolean; isUnmetered: boolean },
  policy: MobileDataPolicy,
): QueueBlockers {
  function getBlocker(canUseMobileData: boolean): QueueBlocker | null {
    if (!isOnline) return 'waitingForNetwork';
    return isUnmetered || canUseMobileData ? null : 'waitingForWifi';
  }
  return {
    manual: getBlocker(policy !== 'never'),
    automatic: getBlocker(policy === 'always'),
  };
}

export function getRecordBlocker(
  record: DownloadRecord,
  blockers: QueueBlockers,
): QueueBlocker | null {
  return record.isAutomatic ? blockers.automatic : blockers.manual;
}

export function isInProgress(
  status: DownloadStatus,
): status is (typeof IN_PROGRESS_STATUSES)[number] {
  return IN_PROGRESS_STATUSES.some((candidate) => candidate === status);
}

function getStatus(
  request: DownloadRequest,
  record: DownloadRecord,
  blockers: QueueBlockers,
): DownloadStatus {
  const { completed, pending } = record;
  if (pending?.status === 'queued') {
    return getRecordBlocker(record, blockers) ?? 'queued';
  }
  if (pending) return pending.status;
  if (!completed) return 'none';
  return completed.request.version === matchRendition(request, record).version
    ? 'downloaded'
    : 'outdated';
}

/** The combined state of `requests`: one episode, a whole series or a pack. */
export function getDownloadState(
  requests: DownloadRequest[],
  records: DownloadRecords,
  blockers: QueueBlockers,
): DownloadState {
  const statuses = new Set(
    requests.map((request) =>
      getStatus(request, records[request.id] ?? {}, blockers),
    ),
  );
  const failures = requests.flatMap(
    ({ id }) => records[id]?.pending?.failure ?? [],
  );
  return {
    status: STATUS_PRECEDENCE.find((status) => statuses.has(status)) ?? 'none',
    failure: failures[0] ?? null,
    failedCount: failures.length,
  };
}

/** A whole percentage of the bytes of the requests that are pending or completed. */
export function getDownloadPercent(
  requests: DownloadRequest[],
  records: DownloadRecords,
  progress: DownloadProgress | null,
): number {
  let receivedBytes = 0;
  let totalBytes = 0;
  for (const { id } of requests) {
    const record = records[id];
    const entry = record?.pending ?? record?.completed;
    if (!record || !entry) continue;
    const sizeBytes = sumFileSizes(entry.request.files);
    totalBytes += sizeBytes;
    if (!record.pending) receivedBytes += sizeBytes;
    else if (progress?.id === id) receivedBytes += progress.receivedBytes;
  }
  if (totalBytes === 0) return 0;
  return Math.min(100, Math.floor((receivedBytes / totalBytes) * 100));
}
