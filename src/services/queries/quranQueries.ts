import { queryOptions, skipToken } from '@tanstack/react-query';
import { matchesShape } from '../../domain/storage/matchesShape';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import type { DownloadManager } from '../downloads/createDownloadManager';
import { OFFLINE_KEY } from './createQueryClient';

export type SurahSummary = Schemas['SurahSummary'];
export type Surah = Schemas['Surah'];
export type Verse = Schemas['Verse'];

export function createSurahListQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'surahs'],
    meta: { shape: { items: SHAPES.SurahSummary } },
    queryFn: async () => (await api.get('/quran/surahs')).items,
  });
}

/** Not stored: the packs are what keeps the verses on the phone. */
export function createRemoteSurahQuery(api: ApiClient, number: number) {
  return queryOptions({
    queryKey: ['surah', number],
    queryFn: () => api.get('/quran/surahs/{number}', { path: { number } }),
  });
}

/** A pack holds one file per surah, so that opening one parses no other. */
export function createDownloadedSurahQuery(
  downloads: DownloadManager,
  url: string | undefined,
) {
  async function readSurah(fileUrl: string): Promise<Surah> {
    const text = await downloads.readText(fileUrl);
    if (text === null) throw new Error(`No downloaded file for ${fileUrl}`);
    const surah = JSON.parse(text) as Surah;
    if (!matchesShape(surah, SHAPES.Surah)) {
      throw new Error(`The downloaded file for ${fileUrl} is not a surah`);
    }
    return surah;
  }
  return queryOptions({
    queryKey: ['downloadedSurah', url],
    queryFn: url ? () => readSurah(url) : skipToken,
    staleTime: Infinity,
  });
}
