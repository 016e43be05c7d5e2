import path from 'node:path';
import { getVerseId, listAllVerses, listVerses } from '../quran/quranText.js';
import { SURAH_COUNT } from '../quran/tables.js';

const SURAH_WORD = '(?:s|surah?|sourate?)?[-_. ]*';
const VERSE_WORD = '(?:a|ayah?|v|verset?)?[-_. ]*';
/** `002255`, `alafasy_002255` or `10001`. */
const PADDED_PAIR = /^\D*(\d{2,3})(\d{3})$/;
/** `2-255`, `002_255`, `S002A255` or `Sourate 2 - Verset 255`. */
const SEPARATED_PAIR = new RegExp(
  `^${SURAH_WORD}(\\d{1,3})(?=\\D)[-_.:, ]*${VERSE_WORD}(\\d{1,3})$`,
  'i',
);
const SINGLE_NUMBER = new RegExp(`^${VERSE_WORD}(\\d{1,4})$`, 'i');
/** `002`, `2 - Al-Baqara` or `Sourate 2`, but not `64kbps`. */
const SURAH_DIRECTORY = new RegExp(
  `^${SURAH_WORD}(\\d{1,3})(?!\\d| ?k(?:bps|b)?\\b)`,
  'i',
);

const MAX_VERSE_NUMBER = 286;
const EXPECTED_NAMES =
  'Name each file SSSAAA.mp3, such as 002255.mp3, or use one directory per surah, such as 002/255.mp3.';

interface VerseKey {
  surah: number;
  /** Zero for the basmala. */
  number: number;
}

interface NumberedFile {
  filePath: string;
  number: number;
}

type Numbering = (number: number) => VerseKey | undefined;

function toPaddedPair(number: number): VerseKey {
  return { surah: Math.floor(number / 1000), number: number % 1000 };
}

function isVerseOrBasmala(key: VerseKey): boolean {
  const verseCount = listVerses(key.surah).length;
  return verseCount > 0 && key.number <= verseCount;
}

function createSequenceNumbering(): Numbering {
  const allVerses = listAllVerses();
  return (number) => allVerses[number - 1];
}

/** In a surah's directory, the one numbering that keeps every file in that surah. */
function findSurahNumbering(surah: number, files: NumberedFile[]): Numbering {
  const numberings: Numbering[] = [
    (number) => ({ surah, number }),
    toPaddedPair,
    createSequenceNumbering(),
  ];
  const numbering = numberings.find((toKey) =>
    files.every(({ number }) => {
      const key = toKey(number);
      return key?.surah === surah && isVerseOrBasmala(key);
    }),
  );
  if (numbering) return numbering;
  const verseCount = listVerses(surah).length;
  const example = files.find(({ number }) => number > verseCount)?.filePath;
  throw new Error(
    `${example} is in the directory of surah ${surah}, which has ${verseCount} verses. Remove the file, or rename the directory if it is not a surah.`,
  );
}

/** Without a surah's directory, only the numbers as a whole tell what they count. */
function findFlatNumbering(numbers: number[]): Numbering {
  const min = Math.min(...numbers);
  const max = Math.max(...numbers);
  const verseCount = listAllVerses().length;
  const pairs = numbers.filter((number) =>
    isVerseOrBasmala(toPaddedPair(number)),
  );
  if (pairs.length > numbers.length / 2) {
    const [example = 0] = pairs;
    if (pairs.some((number) => number > verseCount)) return toPaddedPair;
    throw new Error(
      `A file numbered ${example} may be verse ${getVerseId(toPaddedPair(example))}, or verse ${example} of the whole Quran. ${EXPECTED_NAMES}`,
    );
  }
  if (max <= SURAH_COUNT || (min <= 1 && max <= MAX_VERSE_NUMBER)) {
    throw new Error(
      `The numbered files stop at ${max}, so they may be whole surahs, or the verses of one surah. ${EXPECTED_NAMES}`,
    );
  }
  if (max > verseCount || (min === 0 && max < verseCount)) {
    throw new Error(
      `The files are numbered from ${min} to ${max}, and the verses from 1 to ${verseCount}. ${EXPECTED_NAMES}`,
    );
  }
  return createSequenceNumbering();
}

/** Groups the files by the surah that their directory names, or else under zero. */
function groupBySurah(files: NumberedFile[]): Map<number, NumberedFile[]> {
  const filesBySurah = new Map<number, NumberedFile[]>();
  for (const file of files) {
    const directoryName = path.basename(path.dirname(file.filePath));
    const number = Number(SURAH_DIRECTORY.exec(directoryName)?.[1] ?? 0);
    const surah = number <= SURAH_COUNT ? number : 0;
    if (!filesBySurah.has(surah)) filesBySurah.set(surah, []);
    filesBySurah.get(surah)?.push(file);
  }
  return filesBySurah;
}

/** Returns the verse id of each recognized path, or null for a basmala. Throws on an ambiguous numbering. */
export function identifyVerseFiles(
  filePaths: string[],
): Map<string, string | null> {
  const idsByPath = new Map<string, string | null>();
  const addFile = (filePath: string, key: VerseKey | undefined): void => {
    if (!key || !isVerseOrBasmala(key)) return;
    idsByPath.set(filePath, key.number === 0 ? null : getVerseId(key));
  };

  const numberedFiles: NumberedFile[] = [];
  for (const filePath of filePaths) {
    const name = path.parse(filePath).name.trim();
    const [, surah, verse] =
      PADDED_PAIR.exec(name) ?? SEPARATED_PAIR.exec(name) ?? [];
    const number = SINGLE_NUMBER.exec(name)?.[1];
    if (surah) {
      addFile(filePath, { surah: Number(surah), number: Number(verse) });
    } else if (number) {
      numberedFiles.push({ filePath, number: Number(number) });
    }
  }

  for (const [surah, files] of groupBySurah(numberedFiles)) {
    // A directory with more files than any surah has verses is named for something else, such as a bit rate.
    const toKey =
      surah > 0 && files.length <= MAX_VERSE_NUMBER + 1
        ? findSurahNumbering(surah, files)
        : findFlatNumbering(files.map(({ number }) => number));
    for (const { filePath, number } of files) addFile(filePath, toKey(number));
  }
  return idsByPath;
}
