import type { DownloadRecords, DownloadRequest } from '../downloads/download';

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

/** Null for the id of any other download. */
export function getRecitationPackSurah(id: string): number | null {
  const match = /^quran_audio_surah_(\d+)$/.exec(id);
  return match && Number(match[1]);
}

/** The text of a recitation pack. It names the audio files, so its URL changes with any of them. */
export function findPackTextUrl({
  files,
}: DownloadRequest): string | undefined {
  return files.find(({ mimeType }) => mimeType === 'application/json')?.url;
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
