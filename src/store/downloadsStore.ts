import { createStore, type StoreApi } from 'zustand';
import type { DownloadRecords } from '../domain/downloads/download';
import type {
  DownloadProgress,
  QueueBlockers,
} from '../domain/downloads/downloadState';

/** Only the download manager writes this state. It persists each record in an entry of its own. */
export interface DownloadsState {
  isLoaded: boolean;
  records: DownloadRecords;
  /** The size of the verified files on disk. */
  storedBytes: number;
  progress: DownloadProgress | null;
  blockers: QueueBlockers;
}

export type DownloadsStore = StoreApi<DownloadsState>;

export function createDownloadsStore(): DownloadsStore {
  return createStore<DownloadsState>(() => ({
    isLoaded: false,
    records: {},
    storedBytes: 0,
    progress: null,
    blockers: { manual: null, automatic: null },
  }));
}
