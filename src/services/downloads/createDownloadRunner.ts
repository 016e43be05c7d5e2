import type {
  CompletedDownload,
  DownloadFailure,
  DownloadRequest,
} from '../../domain/downloads/download';
import { getRecordBlocker } from '../../domain/downloads/downloadState';
import {
  completeRecord,
  listPendingDownloads,
  setPendingStatus,
} from '../../domain/downloads/recordTransitions';
import type { DownloadsStore } from '../../store/downloadsStore';
import type { CoreServices } from '../createCoreServices';
import type { RecordWriter } from './createRecordWriter';
import { fetchMissingFiles } from './fetchMissingFiles';
import type { FileRepository } from './fileRepository';

interface RunnerDependencies {
  core: CoreServices;
  store: DownloadsStore;
  repository: FileRepository;
  updateRecords: RecordWriter;
  onCompleted: (download: CompletedDownload) => void;
}

export interface DownloadRunner {
  /** Aborts the active download if it may no longer run, or starts the next one. */
  advance(): void;
  /** Queues again the downloads that the network failed, and the failed ones that the app requested. */
  retryFailures(): void;
}

/** Runs one download at a time, in the order of the requests. */
export function createDownloadRunner({
  core: { adapters, api, content, reportError },
  store,
  repository,
  updateRecords,
  onCompleted,
}: RunnerDependencies): DownloadRunner {
  let activeJob: { id: string; controller: AbortController } | null = null;

  function isBlocked(id: string): boolean {
    const { records, blockers } = store.getState();
    return getRecordBlocker(records[id] ?? {}, blockers) !== null;
  }

  async function runJob(
    { id, files }: DownloadRequest,
    signal: AbortSignal,
  ): Promise<void> {
    updateRecords([id], (record) => setPendingStatus(record, 'active'));
    const failure = await fetchMissingFiles(
      {
        fileSystem: adapters.fileSystem,
        resolveUrl: (url) => api.resolveUrl(url),
        repository,
        signal,
      },
      files,
      (receivedBytes) => store.setState({ progress: { id, receivedBytes } }),
    ).catch((error: unknown): DownloadFailure => {
      reportError(error);
      return 'interrupted';
    });
    store.setState({ progress: null });
    // Whatever aborted the job has changed its record, possibly before the last files arrived.
    if (signal.aborted) return repository.removeUnreferencedFiles(files);
    updateRecords([id], (record) =>
      failure
        ? setPendingStatus(record, 'failed', failure)
        : completeRecord(record, Date.now()),
    );
    const completed = store.getState().records[id]?.completed;
    if (completed && !failure) onCompleted(completed);
    // The server may have replaced or withdrawn the file since the content was stored.
    if (failure === 'notFound') void content.revalidate();
  }

  function advance(): void {
    const { records } = store.getState();
    if (activeJob) {
      const { id, controller } = activeJob;
      const isActive = records[id]?.pending?.status === 'active';
      if (isActive && isBlocked(id)) {
        updateRecords([id], (record) => setPendingStatus(record, 'queued'));
      }
      if (!isActive || isBlocked(id)) controller.abort();
      return;
    }
    const next = listPendingDownloads(records).find(
      ({ status, request }) => status === 'queued' && !isBlocked(request.id),
    );
    if (!next) return;

    activeJob = { id: next.request.id, controller: new AbortController() };
    runJob(next.request, activeJob.controller.signal)
      .catch(reportError)
      .finally(() => {
        activeJob = null;
        advance();
      });
  }

  return {
    advance,
    retryFailures() {
      const ids = Object.entries(store.getState().records)
        .filter(
          ([, { pending, isAutomatic }]) =>
            pending?.failure === 'network' || (isAutomatic && pending?.failure),
        )
        .map(([id]) => id);
      updateRecords(ids, (record) => setPendingStatus(record, 'queued'));
      advance();
    },
  };
}
