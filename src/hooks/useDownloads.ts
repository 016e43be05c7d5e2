import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { DownloadRequest } from '../domain/downloads/download';
import {
  getDownloadPercent,
  getDownloadState,
  type DownloadState,
} from '../domain/downloads/downloadState';
import { t } from '../i18n';
import type { DownloadsState } from '../store/downloadsStore';
import { useServices } from './useServices';

export function useDownloadsStore<Selection>(
  selector: (state: DownloadsState) => Selection,
): Selection {
  return useStore(useServices().downloads.store, selector);
}

/** Does not render on a progress tick. */
export function useDownloadState(requests: DownloadRequest[]): DownloadState {
  return useDownloadsStore(
    useShallow((state) =>
      getDownloadState(requests, state.records, state.blockers),
    ),
  );
}

/** A whole percentage. Call it in the smallest component that shows it. */
export function useDownloadProgress(requests: DownloadRequest[]): number {
  return useDownloadsStore(({ records, progress }) =>
    getDownloadPercent(requests, records, progress),
  );
}

/** Null when there is nothing to report: `requests` are not requested, or up to date. */
export function useDownloadCaption(requests: DownloadRequest[]): string | null {
  const { status, failure, failedCount } = useDownloadState(requests);
  const percent = useDownloadProgress(requests);
  if (status === 'none' || status === 'downloaded') return null;
  if (status !== 'failed') return t(`downloads.status.${status}`, { percent });
  const cause = t(`downloads.failures.${failure ?? 'interrupted'}`);
  return requests.length === 1
    ? cause
    : t('downloads.status.failedCount', { count: failedCount, cause });
}

export function useCompletedDownloads(): DownloadRequest[] {
  return useDownloadsStore(
    useShallow(({ records }) =>
      Object.values(records).flatMap(
        ({ completed }) => completed?.request ?? [],
      ),
    ),
  );
}

export function useDownloadedBytes(): number {
  return useDownloadsStore((state) => state.storedBytes);
}

const FREE_SPACE_STEP_BYTES = 1e6;

/** Measured again whenever the downloads' size changes by a megabyte. */
export function useFreeBytes(): number | undefined {
  const { fileSystem } = useServices().adapters;
  const downloadedBytes = useDownloadedBytes();
  return useQuery({
    queryKey: ['freeBytes', Math.ceil(downloadedBytes / FREE_SPACE_STEP_BYTES)],
    queryFn: () => fileSystem.getFreeBytes(),
    networkMode: 'always',
    placeholderData: keepPreviousData,
    staleTime: 0,
  }).data;
}
