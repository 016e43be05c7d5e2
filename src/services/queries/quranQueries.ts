import { queryOptions, skipToken } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import type { DownloadManager } from '../downloads/createDownloadManager';
import { createStoredQuery } from './createStoredQuery';

export type SurahSummary = Schemas['SurahSummary'];
export type Surah = Schemas['Surah'];
export type Verse = Schemas['Verse'];

/** The files of version 1.0 have no transliteration and no recording of the basmala. */
type StoredSurah = Omit<Surah, 'basmalaAudioUrl' | 'verses'> & {
  verses: Omit<Verse, 'transliteration'>[];
};

export function createSurahListQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['surahs'],
    request: () => api.getVersioned('/quran/surahs'),
    select: ({ items }) => items,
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
    const surah = JSON.parse(text) as StoredSurah;
    if (!surah.verses.every(({ textAr }) => textAr)) {
      throw new Error(
        `The downloaded file for ${fileUrl} has a verse without textAr`,
      );
    }
    return {
      basmalaAudioUrl: null,
      ...surah,
      verses: surah.verses.map((verse) => ({ transliteration: '', ...verse })),
    };
  }
  return queryOptions({
    queryKey: ['downloadedSurah', url],
    queryFn: url ? () => readSurah(url) : skipToken,
    staleTime: Infinity,
  });
}
