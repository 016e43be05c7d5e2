import { NON_ARABIC_SPELLING } from './soundPattern';

/** Applied in order, to leave one symbol per consonant. */
const CONSONANT_RULES: [RegExp, string][] = [
  [/[cs]h/g, 'š'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/dj/g, 'j'],
  [/mb/g, 'nb'],
  [/(.)\1+/g, '$1'],
  [/(?!^y)[aeiouwy]/g, ''],
];

/** French has no letter for several Arabic consonants, and writes the nearest sound. */
const PATTERNS_BY_CONSONANT: Record<string, string> = {
  d: '[dḍẓ]h?',
  g: '[gjq]',
  h: 'k?[hḥ]',
  k: '[kq]h?',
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
  const consonants = CONSONANT_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
  if (consonants.length < MIN_CONSONANT_COUNT) return null;
  const patterns = [...consonants].map(
    (consonant) =>
      `(?:${VOWELS}(?:${PATTERNS_BY_CONSONANT[consonant] ?? consonant}))+`,
  );
  return patterns.join('') + VOWELS;
}
