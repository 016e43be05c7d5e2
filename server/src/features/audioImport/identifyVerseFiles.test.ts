import { expect, it } from 'vitest';
import { getVerseId, listAllVerses } from '../quran/quranText.js';
import { identifyVerseFiles } from './identifyVerseFiles.js';

const verses = listAllVerses();

function padNumber(number: number): string {
  return String(number).padStart(3, '0');
}

function listNames(first: number, last: number, prefix = ''): string[] {
  return Array.from(
    { length: last - first + 1 },
    (_, index) => `${prefix}${padNumber(first + index)}.mp3`,
  );
}

type NameFormat = (surah: number, verse: number, ordinal: number) => string;

it.each<[string, NameFormat]>([
  [
    '002255',
    (surah, verse) => `Alafasy_128kbps/${padNumber(surah)}${padNumber(verse)}`,
  ],
  [
    'husary_002255',
    (surah, verse) => `husary_${padNumber(surah)}${padNumber(verse)}`,
  ],
  ['2255', (surah, verse) => `${surah}${padNumber(verse)}`],
  ['002_255', (surah, verse) => `${padNumber(surah)}_${padNumber(verse)}`],
  ['2-255', (surah, verse) => `${surah}-${verse}`],
  ['2.255', (surah, verse) => `${surah}.${verse}`],
  ['S002A255', (surah, verse) => `S${padNumber(surah)}A${padNumber(verse)}`],
  [
    'Sourate 2 - Verset 255',
    (surah, verse) => `Sourate ${surah} - Verset ${verse}`,
  ],
  ['002/255', (surah, verse) => `${padNumber(surah)}/${padNumber(verse)}`],
  ['2 - Nom/Verset 255', (surah, verse) => `${surah} - Nom/Verset ${verse}`],
  ['surah_2/255', (surah, verse) => `surah_${surah}/${verse}`],
  ['2/2255', (surah, verse) => `${surah}/${surah}${padNumber(verse)}`],
  ['2/262', (surah, _, ordinal) => `${surah}/${ordinal}`],
  ['262', (_surah, _verse, ordinal) => `128/ar.alafasy/${ordinal}`],
  ['64/262', (_surah, _verse, ordinal) => `64/${ordinal}`],
])('identifies a whole recitation named like %s', (_, formatName) => {
  const filePaths = verses.map(
    ({ surah, number }, index) => `${formatName(surah, number, index + 1)}.mp3`,
  );

  const idsByPath = identifyVerseFiles(filePaths);

  expect(filePaths.map((filePath) => idsByPath.get(filePath))).toEqual(
    verses.map(getVerseId),
  );
});

it('identifies the directory of a single surah, without its basmala', () => {
  const idsByPath = identifyVerseFiles(listNames(0, 286, '002/'));

  expect([...idsByPath.values()].slice(0, 2)).toEqual([null, '2:1']);
  expect(idsByPath.get('002/286.mp3')).toBe('2:286');
});

it.each(['002255 (1).mp3', '002 Al-Baqara 128kbps.mp3', 'bismillah.mp3'])(
  'does not recognize %s',
  (filePath) => {
    expect(identifyVerseFiles([filePath]).size).toBe(0);
  },
);

it.each([
  [['1001.mp3'], 'may be verse 1:1, or verse 1001 of the whole Quran'],
  [listNames(1, 114), 'may be whole surahs'],
  [listNames(1, 286, 'Al-Baqara/'), 'or the verses of one surah'],
  [listNames(1, 114, '64/'), '64/019.mp3 is in the directory of surah 64'],
  [listNames(1, 8, '001/'), '001/008.mp3 is in the directory of surah 1'],
  [listNames(0, 6235), 'numbered from 0 to 6235'],
  [listNames(1, 6348), 'numbered from 1 to 6348'],
])('refuses an ambiguous numbering (%#)', (filePaths, expectedMessage) => {
  expect(() => identifyVerseFiles(filePaths)).toThrow(expectedMessage);
});
