import type {
  CompletedDownload,
  DownloadRecord,
  DownloadRequest,
} from '../../domain/downloads/download';
import { getQueueBlockers } from '../../domain/downloads/downloadState';
import {
  listPendingDownloads,
  queueRequest,
  recoverRecord,
  refreshRecord,
} from '../../domain/downloads/recordTransitions';
import {
  listTrackFiles,
  type TrackFile,
} from '../../domain/downloads/trackFiles';
import type { Medium, Track } from '../../domain/player/track';
import {
  createAutomaticDownloadsStore,
  type AutomaticDownloadsStore,
} from '../../store/automaticDownloadsStore';
import {
  createDownloadSettingsStore,
  type DownloadSettingsStore,
} from '../../store/downloadSettingsStore';
import {
  createDownloadsStore,
  type DownloadsStore,
} from '../../store/downloadsStore';
import type { CoreServices } from '../createCoreServices';
import { createEmitter } from '../createEmitter';
import { createDownloadRunner } from './createDownloadRunner';
import { createRecordWriter } from './createRecordWriter';
import { createFileRepository } from './fileRepository';
import { loadRecords, removeRecordBackups } from './recordStorage';

export interface DownloadManager {
  store: DownloadsStore;
  settingsStore: DownloadSettingsStore;
  automaticStore: AutomaticDownloadsStore;
  /** Resolves once the stored downloads are known. The commands below wait for it themselves. */
  ready: Promise<void>;
  /** Starts, retries or updates, at the user's request. */
  enqueue(requests: DownloadRequest[]): void;
  /** Starts or updates, at the app's request. Skips what is pending, and what the user declined. */
  enqueueAutomatically(requests: DownloadRequest[]): void;
  /** The user drops what is queued, active or failed. A completed version stays. */
  cancel(ids: string[]): void;
  /** The user removes downloads. */
  remove(ids: string[]): void;
  /** Also removes the backups of unreadable records, and their files. */
  removeAll(): void;
  /** The app removes downloads, and may request them again. */
  discard(ids: string[]): void;
  /** Lets the app request again downloads that the user declined. */
  allowAutomatic(ids: string[]): void;
  /** Applies the server's current description to the downloads that exist. */
  refresh(requests: DownloadRequest[]): void;
  /** Records which of a completed pack's files belongs to which track. */
  setTrackUrls(
    pack: DownloadRequest,
    urlsByTrackKey: Record<string, string>,
  ): void;
  onCompleted(listener: (download: CompletedDownload) => void): () => void;
  /** The local copy of the file at `url`, whichever download fetched it. */
  getLocalUri(url: string): string | null;
  /** The stored file that plays `track`: the current one, or else an outdated one. */
  findTrackFile(track: Track, medium: Medium): TrackFile | undefined;
  /** Resolves to null when the file at `url` is not downloaded. */
  readText(url: string): Promise<string | null>;
}

export function createDownloadManager(core: CoreServices): DownloadManager {
  const { connectionStore, lifecycle, reportError, storeContext } = core;
  const { fileSystem, storage } = core.adapters;
  const store = createDownloadsStore();
  const settingsStore = createDownloadSettingsStore(storeContext);
  const automaticStore = createAutomaticDownloadsStore(storeContext);
  const repository = createFileRepository(store, fileSystem);
  const updateRecords = createRecordWriter(core, store, repository);
  const completions = createEmitter<CompletedDownload>();
  const runner = createDownloadRunner({
    core,
    store,
    repository,
    updateRecords,
    onCompleted: completions.emit,
  });

  const getIds = (requests: DownloadRequest[]) => requests.map(({ id }) => id);
  const isStored = (url: string) => repository.findPath(url) !== null;

  function updateBlockers(): void {
    const { mobileDataPolicy } = settingsStore.getState();
    store.setState({
      blockers: getQueueBlockers(connectionStore.getState(), mobileDataPolicy),
    });
    // A transfer often fails before the system reports the lost connection.
    runner.retryFailures();
  }

  async function load(): Promise<void> {
    const [{ records, isComplete }] = await Promise.all([
      loadRecords(storeContext),
      repository.load(),
      settingsStore.loaded,
      automaticStore.loaded,
    ]);
    store.setState({ records });
    await repository.removeDamagedFiles();
    updateRecords(Object.keys(records), (record) =>
      recoverRecord(record, isStored),
    );
    if (isComplete) await repository.removeUnreferencedFiles();
  }

  const ready = load()
    .catch(reportError)
    .then(() => {
      store.setState({ isLoaded: true });
      connectionStore.subscribe(updateBlockers);
      settingsStore.subscribe(updateBlockers);
      updateBlockers();
    });

  // iOS fails the transfers of an app that it suspends.
  lifecycle.addRefreshTask(async (trigger) => {
    await ready;
    if (trigger === 'resume') runner.retryFailures();
  });

  function runCommand(changeState: () => void): void {
    ready
      .then(() => {
        changeState();
        runner.advance();
      })
      .catch(reportError);
  }

  function setDeclined(ids: string[], isDeclined: boolean): void {
    const otherIds = automaticStore
      .getState()
      .declinedIds.filter((id) => !ids.includes(id));
    automaticStore.setState({
      declinedIds: isDeclined ? [...otherIds, ...ids] : otherIds,
    });
  }

  function queueRequests(requests: DownloadRequest[], isAutomatic: boolean) {
    const { records } = store.getState();
    const lastIndex = listPendingDownloads(records).pop()?.queueIndex ?? 0;
    updateRecords(getIds(requests), (record, index) => ({
      ...queueRequest(record, requests[index]!, lastIndex + 1 + index),
      isAutomatic,
    }));
  }

  function declineRecords(
    ids: string[],
    update: (record: DownloadRecord) => DownloadRecord,
  ): void {
    const { records } = store.getState();
    // A series' button passes all of its episodes, also those that were never requested.
    setDeclined(
      ids.filter((id) => records[id]),
      true,
    );
    updateRecords(ids, update);
  }

  return {
    store,
    settingsStore,
    automaticStore,
    ready,
    onCompleted: completions.subscribe,

    enqueue: (requests) =>
      runCommand(() => {
        setDeclined(getIds(requests), false);
        queueRequests(requests, false);
      }),
    enqueueAutomatically: (requests) =>
      runCommand(() => {
        const { records } = store.getState();
        const { declinedIds } = automaticStore.getState();
        const allowedRequests = requests.filter(
          ({ id }) => !declinedIds.includes(id) && !records[id]?.pending,
        );
        queueRequests(allowedRequests, true);
      }),
    cancel: (ids) =>
      runCommand(() =>
        declineRecords(ids, (record) => ({ ...record, pending: undefined })),
      ),
    remove: (ids) => runCommand(() => declineRecords(ids, () => ({}))),
    removeAll: () =>
      runCommand(() => {
        declineRecords(Object.keys(store.getState().records), () => ({}));
        repository.removeUnreferencedFiles().catch(reportError);
        removeRecordBackups(storage).catch(reportError);
      }),
    discard: (ids) => runCommand(() => updateRecords(ids, () => ({}))),
    allowAutomatic: (ids) => runCommand(() => setDeclined(ids, false)),
    refresh: (requests) =>
      runCommand(() =>
        updateRecords(getIds(requests), (record, index) =>
          refreshRecord(record, requests[index]!),
        ),
      ),
    setTrackUrls: ({ id, version }, urlsByTrackKey) =>
      runCommand(() =>
        updateRecords([id], (record) =>
          record.completed?.request.version === version
            ? { ...record, completed: { ...record.completed, urlsByTrackKey } }
            : record,
        ),
      ),

    getLocalUri(url) {
      const path = repository.findPath(url);
      return path && fileSystem.getUri(path);
    },
    findTrackFile: (track, medium) =>
      listTrackFiles(track, medium, store.getState().records).find(({ url }) =>
        isStored(url),
      ),
    async readText(url) {
      await ready;
      const path = repository.findPath(url);
      return path && fileSystem.readText(path);
    },
  };
}
