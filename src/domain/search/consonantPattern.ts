import {
  applyRules,
  NON_ARABIC_SPELLING,
  SHARED_CONSONANT_RULES,
  type SpellingRule,
} from './soundPattern';

/** Applied in order, to leave one symbol per consonant. */
const CONSONANT_RULES: SpellingRule[] = [
  ...SHARED_CONSONANT_RULES,
  [/(.)\1+/g, '$1'],
  [/(?!^y)[aeiouwy]/g, ''],
];

/** French has no letter for several Arabic consonants, and writes the nearest sound. */
const PATTERNS_BY_CONSONANT: Record<string, string> = {
  d: '[dḍẓ]h?',
  g: '[gjq]',
  h: 'k?[hḥ]',
  k: '[kq]h?',
  ɱ: '[mn]',
  r: 'r|gh',
  s: '[sṣ](?!h)|th',
  š: 'sh',
  t: '[tṭ]h?',
  z: '[zẓ]|dh',
};

const VOWELS = "[aāiīuūwyʿʾ'’ -]*";

const MIN_CONSONANT_COUNT = 3;

/**
 * Matches the consonants of `word` with any vowels, since dialects drop and change them: "baqra" finds "Baqara".
 * Null if `word` has too few consonants, or cannot be Arabic.
 */
export function createConsonantPattern(word: string): string | null {
  if (NON_ARABIC_SPELLING.test(word)) return null;
  const consonants = applyRules(word, CONSONANT_RULES);
  if (consonants.length < MIN_CONSONANT_COUNT) return null;
  const patterns = [...consonants].map(
    (consonant) =>
      `(?:${VOWELS}(?:${PATTERNS_BY_CONSONANT[consonant] ?? consonant}))+`,
  );
  return patterns.join('') + VOWELS;
}
