/** Regular expression sources that match a query word in unprocessed text, so that no index is built. */

export const LATIN_LETTER = '[a-zà-öø-žḍ-ẓ0-9]';
export const ARABIC_LETTER = '[ء-ؿف-يٱ]';

/** Vowel signs, Quranic marks and the tatweel. */
export const ARABIC_MARK = '[\\u064b-\\u065f\\u0670\\u06d6-\\u06ed\\u0640]';

const LATIN_PATTERNS: Record<string, string> = {
  oe: '(?:o[eéèêë]|œ)',
  a: '[aàâäáā]',
  c: '[cç]',
  d: '[dḍ]',
  e: '[eéèêë]',
  h: '[hḥ]',
  i: '[iîïíī]',
  o: '[oôöó]',
  s: '[sṣ]',
  t: '[tṭ]',
  u: '[uùûüúū]',
  z: '[zẓ]',
};

/** The Quran's script writes many an alif as a mark (U+0670), and a hamza without its seat. */
const ALIF = `(?:ء${ARABIC_MARK}*ا|[اأإآٱ]|[وى]?\\u0670)`;
const ARABIC_PATTERNS: Record<string, string> = {
  ا: ALIF,
  ء: '[ءأؤئ\\u0654]',
  ه: '[هةت]',
  و: '[وؤ\\u06e5]',
  ي: '[يىئ\\u06e6\\u06e7]',
};

export function isArabicWord(word: string): boolean {
  return /[ء-ي]/.test(word);
}

/** Matches `word` with any accents, and with apostrophes or transliteration marks inside it. */
export function createLatinPattern(word: string): string {
  return (word.match(/oe|./g) ?? [])
    .map((letter) => LATIN_PATTERNS[letter] ?? letter)
    .join("[ʿʾ'’‘]?");
}

/** Matches `word` with any vowel signs. `isAlifOptional` also lets الرحمان find الرحمن. */
export function createArabicPattern(
  word: string,
  { isAlifOptional = false } = {},
): string {
  return [...word]
    .map((letter) => {
      const pattern = ARABIC_PATTERNS[letter] ?? letter;
      return letter === 'ا' && isAlifOptional ? `${pattern}?` : pattern;
    })
    .join(`${ARABIC_MARK}*`);
}
