import { toAsciiDigits } from './toAsciiDigits';

/** Latin accents, Arabic vowel and Quranic marks, and the tatweel. */
const DIACRITICS =
  /[\u0300-\u036f]|[\u0610-\u061a]|[\u064b-\u065f]|\u0670|[\u06d6-\u06ed]|\u0640/g;

/** Apostrophes, the transliteration marks of ayn and hamza, and invisible formatting characters. */
const IGNORED_CHARACTERS =
  /['`\u2018\u2019\u02b9-\u02bf\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

const SEPARATORS = /[\s\-\u2010-\u2015_.,;:!?/()[\]"«»“”،؛؟]+/g;

/** Letters that Unicode does not decompose, or that people type interchangeably. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
  ة: 'ه',
};

const REPLACED_LETTERS = new RegExp(
  `[${Object.keys(LETTER_REPLACEMENTS).join('')}]`,
  'g',
);

/**
 * Returns the comparison key of `text`: lower case, without diacritics or apostrophes, with ASCII
 * digits, and with one space for each run of white space, hyphens and punctuation.
 * Apply it to both the query and the searched text.
 */
export function normalizeSearchText(text: string): string {
  return (
    toAsciiDigits(text)
      // NFKD would decompose the acute accent, typed as an apostrophe, into a space and a mark.
      .replace(/´/g, '')
      .normalize('NFKD')
      .toLowerCase()
      .replace(DIACRITICS, '')
      .replace(IGNORED_CHARACTERS, '')
      .replace(REPLACED_LETTERS, (letter) => LETTER_REPLACEMENTS[letter] ?? '')
      .replace(SEPARATORS, ' ')
      .trim()
  );
}
