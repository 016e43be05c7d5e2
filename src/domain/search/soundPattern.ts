/** Matches the many Latin spellings of an Arabic word: "Youssef" finds "Yūsuf". */

/** Letters, and pairs, that no spelling of Arabic has. */
export const NON_ARABIC_SPELLING = /[pvx\d]|eu|ion/;

export type SpellingRule = [pattern: RegExp, replacement: string];

/** One symbol for the spellings of a consonant. Arabic's n sounds like m before b: "ambiya". */
export const SHARED_CONSONANT_RULES: SpellingRule[] = [
  [/[cs]h/g, 'š'],
  [/c(?=[eiy])/g, 's'],
  [/[cq]/g, 'k'],
  [/dj/g, 'j'],
  [/[mn](?=b)/g, 'ɱ'],
];

export function applyRules(word: string, rules: SpellingRule[]): string {
  return rules.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    word,
  );
}

/** Applied in order, to leave one symbol per sound. */
const SOUND_RULES: SpellingRule[] = [
  ...SHARED_CONSONANT_RULES,
  [/dh/g, 'ð'],
  [/th/g, 'þ'],
  [/[ouw]+/g, 'u'],
  // "laylatoul qadr" is "laylat al-qadr".
  [/atul/g, 'atel'],
  [/ee|[iy]+/g, 'i'],
  [/(.)\1+/g, '$1'],
  [/(..)e$/, '$1'],
  [/(.a)[ht]$/, '$1'],
];

const PATTERNS_BY_SOUND: Record<string, string> = {
  a: '[aāâ]',
  e: '[aāâeéiī]',
  i: '[iīîïy]',
  u: '(?:[uūûoôw]|aw)',
  d: '(?:[dḍ]h?|ẓ)',
  ð: '(?:[dḍ]h?|[zẓ])',
  z: '(?:[zẓ]|dh)',
  t: '[tṭ]h?',
  þ: '(?:th?|dh|[sẓ])',
  h: '[hḥ]',
  j: 'd?j',
  k: '[kq]',
  ɱ: '[mn]',
  s: '(?:[sṣç]|c(?=[ei]))',
  š: '[sc]h',
};

/** A sound may be doubled, and the words of a phrase may be joined: "subhanallah". */
const GAP = "[ʿʾ'’‘ -]*";

const MIN_SOUND_COUNT = 3;

function createSymbolPattern(
  symbol: string,
  isAfterFirstVowel: boolean,
): string {
  const pattern = PATTERNS_BY_SOUND[symbol] ?? symbol;
  if (!isAfterFirstVowel || !'aeiu'.includes(symbol))
    return `(?:${GAP}${pattern})+`;
  // French writes any later vowel as "e", and adds one between consonants: "Mohamed", "Fajer".
  if (symbol === 'e') return `(?:${GAP}[aāeiīuū])*`;
  return `(?:(?:${GAP}${pattern})+|e)`;
}

/** Null if `word` is too short to tell from others, or cannot be Arabic. */
export function createSoundPattern(word: string): string | null {
  if (NON_ARABIC_SPELLING.test(word)) return null;
  const sounds = applyRules(word, SOUND_RULES);
  if (sounds.length < MIN_SOUND_COUNT) return null;

  const firstVowelIndex = sounds.search(/[aeiu]/);
  const pattern = [...sounds]
    .map((symbol, index) =>
      createSymbolPattern(symbol, index > firstVowelIndex),
    )
    .join('');
  const ending = sounds.endsWith('a') ? '(?:[htḥ][aiu]?)?' : 'e?';
  return `${pattern}${ending}[ʿʾ'’]?`;
}
