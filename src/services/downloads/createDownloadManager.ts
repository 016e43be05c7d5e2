import type {
  DownloadFailure,
  DownloadRecord,
  DownloadRequest,
} from '../../domain/downloads/download';
import { getQueueBlocker } from '../../domain/downloads/downloadState';
import {
  listPendingDownloads,
  queueRequest,
  recoverRecord,
  setPendingStatus,
} from '../../domain/downloads/recordTransitions';
import {
  createDownloadSettingsStore,
  type DownloadSettingsStore,
} from '../../store/downloadSettingsStore';
import {
  createDownloadsStore,
  type DownloadsStore,
} from '../../store/downloadsStore';
import type { CoreServices } from '../createCoreServices';
import { fetchMissingFiles } from './fetchMissingFiles';
import { createFileRepository } from './fileRepository';
import { loadRecords, removeRecordBackups, saveRecord } from './recordStorage';

export interface DownloadManager {
  store: DownloadsStore;
  settingsStore: DownloadSettingsStore;
  /** Resolves once the stored downloads are known. The commands below wait for it themselves. */
  ready: Promise<void>;
  /** Starts, retries or updates. A request whose version is downloaded only refreshes its titles. */
  enqueue(requests: DownloadRequest[]): void;
  /** Drops what is queued, active or failed. A completed version stays. */
  cancel(ids: string[]): void;
  remove(ids: string[]): void;
  /** Also removes the backups of unreadable records, and their files. */
  removeAll(): void;
  /** The local copy of the file at `url`, whichever download fetched it. */
  getLocalUri(url: string): string | null;
  /** Resolves to null when the file at `url` is not downloaded. */
  readText(url: string): Promise<string | null>;
}

/** Runs one download at a time, in the order of the requests. */
export function createDownloadManager(core: CoreServices): DownloadManager {
  const { api, connectionStore, lifecycle, reportError, storeContext } = core;
  const { fileSystem, storage } = core.adapters;
  const store = createDownloadsStore();
  const settingsStore = createDownloadSettingsStore(storeContext);
  const repository = createFileRepository(store, fileSystem, (url) =>
    api.resolveUrl(url),
  );
  let activeJob: { id: string; controller: AbortController } | null = null;

  /** An empty record deletes the download. */
  function writeRecords(changes: [id: string, record: DownloadRecord][]): void {
    const records = { ...store.getState().records };
    for (const [id, record] of changes) {
      if (record === records[id]) continue;
      if (record.completed || record.pending) records[id] = record;
      else delete records[id];
      saveRecord(storage, id, records[id]).catch(storeContext.onWriteError);
    }
    store.setState({ records });
  }

  function updateRecords(
    ids: string[],
    update: (record: DownloadRecord) => DownloadRecord,
  ): void {
    const { records } = store.getState();
    writeRecords(ids.map((id) => [id, update(records[id] ?? {})]));
  }

  async function runJob(request: DownloadRequest, signal: AbortSignal) {
    const { id, files } = request;
    updateRecords([id], (record) => setPendingStatus(record, 'active'));
    const failure = await fetchMissingFiles(
      repository,
      files,
      signal,
      (receivedBytes) => store.setState({ progress: { id, receivedBytes } }),
    ).catch((error: unknown): DownloadFailure => {
      reportError(error);
      return 'interrupted';
    });
    // Whatever aborted the job has already changed its record.
    if (!signal.aborted) {
      updateRecords([id], (record) =>
        failure
          ? setPendingStatus(record, 'failed', failure)
          : { completed: { request, downloadedAt: Date.now() } },
      );
    }
    store.setState({ progress: null });
    await repository.removeUnreferencedFiles();
  }

  /** Aborts the active job if it may no longer run, or starts the next one. */
  function advanceQueue(): void {
    const isBlocked = store.getState().blocker !== null;
    if (activeJob) {
      const { id, controller } = activeJob;
      const isActive =
        store.getState().records[id]?.pending?.status === 'active';
      if (isActive && isBlocked) {
        updateRecords([id], (record) => setPendingStatus(record, 'queued'));
      }
      if (!isActive || isBlocked) controller.abort();
      return;
    }
    const next = listPendingDownloads(store.getState().records).find(
      ({ status }) => status === 'queued',
    );
    if (!next || isBlocked) return;

    activeJob = { id: next.request.id, controller: new AbortController() };
    runJob(next.request, activeJob.controller.signal)
      .catch(reportError)
      .finally(() => {
        activeJob = null;
        advanceQueue();
      });
  }

  /** A transfer often fails before the system reports the lost connection, or when iOS suspends the app. */
  function requeueNetworkFailures(): void {
    const ids = listPendingDownloads(store.getState().records)
      .filter(({ failure }) => failure === 'network')
      .map(({ request }) => request.id);
    updateRecords(ids, (record) => setPendingStatus(record, 'queued'));
    advanceQueue();
  }

  function updateBlocker(): void {
    const conditions = {
      ...connectionStore.getState(),
      ...settingsStore.getState(),
    };
    store.setState({ blocker: getQueueBlocker(conditions) });
    requeueNetworkFailures();
  }

  async function load(): Promise<void> {
    const [{ records, isComplete }] = await Promise.all([
      loadRecords(storeContext),
      repository.load(),
      settingsStore.loaded,
    ]);
    store.setState({ records });
    if (isComplete) repository.releaseFiles();
    await repository.removeDamagedFiles();
    updateRecords(Object.keys(records), (record) =>
      recoverRecord(record, (url) => repository.findPath(url) !== null),
    );
    await repository.removeUnreferencedFiles();
  }

  const ready = load()
    .catch(reportError)
    .then(() => {
      store.setState({ isLoaded: true });
      connectionStore.subscribe(updateBlocker);
      settingsStore.subscribe(updateBlocker);
      updateBlocker();
    });

  lifecycle.addRefreshTask(async (trigger) => {
    await ready;
    if (trigger === 'resume') requeueNetworkFailures();
  });

  function runCommand(changeState: () => void): void {
    ready
      .then(() => {
        changeState();
        advanceQueue();
        return repository.removeUnreferencedFiles();
      })
      .catch(reportError);
  }

  return {
    store,
    settingsStore,
    ready,

    enqueue: (requests) =>
      runCommand(() => {
        const { records } = store.getState();
        const lastIndex = listPendingDownloads(records).pop()?.queueIndex ?? 0;
        writeRecords(
          requests.map((request, index) => [
            request.id,
            queueRequest(records[request.id], request, lastIndex + 1 + index),
          ]),
        );
      }),

    cancel: (ids) =>
      runCommand(() => updateRecords(ids, ({ completed }) => ({ completed }))),
    remove: (ids) => runCommand(() => updateRecords(ids, () => ({}))),
    removeAll: () =>
      runCommand(() => {
        updateRecords(Object.keys(store.getState().records), () => ({}));
        repository.releaseFiles();
        removeRecordBackups(storage).catch(reportError);
      }),

    getLocalUri(url) {
      const path = repository.findPath(url);
      return path && fileSystem.getUri(path);
    },

    async readText(url) {
      await ready;
      const path = repository.findPath(url);
      return path && fileSystem.readText(path);
    },
  };
}
