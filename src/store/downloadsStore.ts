import { createStore, type StoreApi } from 'zustand';
import type { DownloadRecords } from '../domain/downloads/download';
import type {
  DownloadProgress,
  QueueBlocker,
} from '../domain/downloads/downloadState';
import type { FileEntry } from '../platform/fileSystem';

/** Only the download manager writes this state. It persists each record in an entry of its own. */
export interface DownloadsState {
  isLoaded: boolean;
  records: DownloadRecords;
  /** The verified files on disk, by `getFileKey(url)`. */
  storedFiles: ReadonlyMap<string, FileEntry>;
  progress: DownloadProgress | null;
  blocker: QueueBlocker | null;
}

export type DownloadsStore = StoreApi<DownloadsState>;

export function createDownloadsStore(): DownloadsStore {
  return createStore<DownloadsState>(() => ({
    isLoaded: false,
    records: {},
    storedFiles: new Map(),
    progress: null,
    blocker: null,
  }));
}
