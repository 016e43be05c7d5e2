import type { DownloadRecords } from '../downloads/download';

/** The `group.id` of every pack's download. */
export const PACK_GROUP_ID = 'packs';

export const MAIN_PACK_IDS = [
  'quran_text',
  'invocations',
  'names',
  'glossary',
] as const;

export type MainPackId = (typeof MAIN_PACK_IDS)[number];
export type PackId = MainPackId | `quran_audio_surah_${number}`;

export function getRecitationPackId(surahNumber: number): PackId {
  return `quran_audio_surah_${surahNumber}`;
}

export function isMainPackId(id: string): id is MainPackId {
  return MAIN_PACK_IDS.some((mainId) => mainId === id);
}

/**
 * The URL of a downloaded text of the surah: `currentUrl` if a pack holds it, or else an older one.
 * The recitation pack comes first, because its text names the audio files that it holds.
 */
export function findDownloadedSurahUrl(
  records: DownloadRecords,
  surahNumber: number,
  currentUrl: string | undefined,
): string | undefined {
  const urls = [getRecitationPackId(surahNumber), 'quran_text']
    .flatMap((id) => records[id]?.completed?.request.files ?? [])
    .map(({ url }) => url)
    .filter((url) => url.startsWith(`/quran/surahs/${surahNumber}?`));
  return urls.find((url) => url === currentUrl) ?? urls[0];
}
