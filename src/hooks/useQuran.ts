import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { findDownloadedSurahUrl } from '../domain/packs/packId';
import {
  createDownloadedSurahQuery,
  createRemoteSurahQuery,
  createSurahListQuery,
  type Surah,
  type SurahSummary,
} from '../services/queries/quranQueries';
import type { QuranReaderState } from '../store/quranReaderStore';
import type { QueryState } from './QueryState';
import { useDownloadsStore } from './useDownloads';
import { useServices } from './useServices';

export function useSurahs(): QueryState<SurahSummary[]> {
  return useQuery(createSurahListQuery(useServices().api));
}

interface SurahState extends QueryState<Surah> {
  isReadingFile: boolean;
}

/** Reads a pack's file, and asks the server only when that file is missing, outdated or unreadable. */
export function useSurah(number: number): SurahState {
  const { api, downloads } = useServices();
  const currentUrl = useSurahs().data?.[number - 1]?.textUrl;
  const areDownloadsLoaded = useDownloadsStore((state) => state.isLoaded);
  const downloadedUrl = useDownloadsStore(({ records }) =>
    findDownloadedSurahUrl(records, number, currentUrl),
  );
  const downloaded = useQuery(
    createDownloadedSurahQuery(downloads, downloadedUrl),
  );
  const hasFile = downloadedUrl !== undefined && !downloaded.isError;
  const isFileCurrent =
    hasFile && (!currentUrl || downloadedUrl === currentUrl);
  const remote = useQuery({
    ...createRemoteSurahQuery(api, number),
    enabled: areDownloadsLoaded && !isFileCurrent,
  });

  const [preferred, other] = isFileCurrent
    ? [downloaded, remote]
    : [remote, downloaded];
  return {
    data: preferred.data ?? other.data,
    error: hasFile ? null : remote.error,
    dataUpdatedAt: preferred.dataUpdatedAt,
    refetch: preferred.refetch,
    isReadingFile: downloaded.isLoading,
  };
}

/** Every surah of the text pack, or undefined while they are read. An unreadable file is left out. */
export function useDownloadedSurahs(): Surah[] | undefined {
  const { downloads } = useServices();
  const pack = useDownloadsStore(
    ({ records }) => records.quran_text?.completed?.request,
  );
  const urls = pack?.files.map(({ url }) => url) ?? [];
  return useQuery({
    queryKey: ['downloadedSurahs', urls],
    async queryFn({ client }) {
      const results = await Promise.allSettled(
        urls.map((url) =>
          client.fetchQuery(createDownloadedSurahQuery(downloads, url)),
        ),
      );
      return results.flatMap((result) =>
        result.status === 'fulfilled' ? result.value : [],
      );
    },
    staleTime: Infinity,
  }).data;
}

export function useQuranReader<Selection>(
  selector: (state: QuranReaderState) => Selection,
): Selection {
  return useStore(useServices().quranReaderStore, selector);
}
