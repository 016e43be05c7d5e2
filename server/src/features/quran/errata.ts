import errataFile from '../../../content/quran/errata.json' with { type: 'json' };
import type { Surah, Verse } from './quranText.js';

type SurahNames = Pick<Surah, 'nameAr' | 'nameFr' | 'transliteration'>;

/** Corrections to quran-json, written in its own typography. */
interface Errata {
  /** By surah number. */
  surahs: Record<string, Partial<SurahNames>>;
  /** Whole words to replace in every verse. */
  words: Record<string, string>;
  /** By verse id: a corrupt passage, and its correction. */
  verses: Record<string, Record<string, string>>;
  /** By surah number: the verse numbers of each ending other than a full stop. */
  endings: Record<string, Record<string, number[]>>;
}

const errata: Errata = errataFile;

const WORDS = new RegExp(
  `(?<!\\p{L})(?:${Object.keys(errata.words).join('|')})(?!\\p{L})`,
  'gu',
);
const PUNCTUATED_QUOTATION = /[.?!]»$/;

export function correctSurahNames(
  number: number,
  names: SurahNames,
): SurahNames {
  return {
    ...names,
    // A headword ends in a where the Arabic has a ta marbuta.
    transliteration: names.transliteration.replace(/ah$/, 'a'),
    ...errata.surahs[number],
  };
}

/** quran-json drops the final punctuation of each verse. */
function getEnding(surah: number, number: number, text: string): string {
  const listedEnding = Object.entries(errata.endings[surah] ?? {}).find(
    ([, numbers]) => numbers.includes(number),
  )?.[0];
  return listedEnding ?? (PUNCTUATED_QUOTATION.test(text) ? '' : '.');
}

/** Throws when an erratum no longer matches, as after an update of quran-json. */
export function correctTranslation({
  surah,
  number,
  textFr,
}: Omit<Verse, 'textAr'>): string {
  const verseId = `${surah}:${number}`;
  let text = textFr;
  for (const [fault, correction] of Object.entries(
    errata.verses[verseId] ?? {},
  )) {
    if (!text.includes(fault)) {
      throw new Error(`The erratum "${fault}" is not in verse ${verseId}`);
    }
    text = text.replaceAll(fault, correction);
  }
  text = text.replace(WORDS, (word) => errata.words[word] ?? word);
  return text + getEnding(surah, number, text);
}
