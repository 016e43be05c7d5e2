import type { Schemas } from '../../../src/domain/api/schemas';
import type { FakeServer } from '../../memory/createFakeServer';
import type { MemoryFileSystem } from '../../memory/createMemoryFileSystem';
import { createRemoteFile } from '../downloads';

type Surah = Schemas['Surah'];

export function createSurah(
  number: number,
  overrides: Partial<Surah> = {},
  verseCount = 3,
): Surah {
  const verses = Array.from(
    { length: verseCount },
    (_, index) => index + 1,
  ).map((verse) => ({
    number: verse,
    textAr: `نص ${number} ${verse}`,
    textFr: `Traduction ${number}:${verse}`,
    transliteration: `Phonétique ${number}:${verse}`,
    audioUrl: createRemoteFile(`${number}-${verse}`).url,
  }));
  return {
    number,
    nameAr: 'اسم',
    nameFr: `Titre ${number}`,
    transliteration: `Nom ${number}`,
    revelationType: 'meccan',
    verseCount,
    translator: 'Traducteur',
    basmala: 'بسملة',
    basmalaAudioUrl: null,
    verses,
    ...overrides,
  };
}

function describeSurahFile(surah: Surah, version: string): Schemas['PackFile'] {
  return {
    url: `/quran/surahs/${surah.number}?version=${version}`,
    mimeType: 'application/json',
    sizeBytes: 500_000,
  };
}

/** The surah routes and the text pack of a server that holds `surahs`, numbered from 1. */
export function createQuranHandlers(
  surahs: Surah[],
  version = '1',
): FakeServer['handlers'] {
  const textFiles = surahs.map((surah) => describeSurahFile(surah, version));
  return {
    'GET /quran/surahs': {
      items: surahs.map((surah, index) => ({
        ...surah,
        hasAudio: surah.verses.some(({ audioUrl }) => audioUrl),
        textUrl: textFiles[index]?.url,
      })),
    },
    'GET /packs/quran_text': {
      id: 'quran_text',
      version,
      textFiles,
      audioFiles: [],
    },
    ...Object.fromEntries(
      surahs.map((surah) => [`GET /quran/surahs/${surah.number}`, surah]),
    ),
  };
}

export function serveSurahFiles(
  fileSystem: MemoryFileSystem,
  surahs: Surah[],
  version = '1',
): void {
  for (const surah of surahs) {
    const { url, mimeType, sizeBytes } = describeSurahFile(surah, version);
    const text = JSON.stringify(surah);
    fileSystem.serve(url, { contentType: mimeType, sizeBytes, text });
  }
}
