import { normalizeSearchText } from '../text/normalizeSearchText';

export const MAX_QUERY_LENGTH = 100;

/** "l’omra" is two words, whereas "dou’a" is one. */
const ELISION = /(^|\s)(l|d|j|n|s|c|m|t|qu)['’`´](?=\S)/gi;

/** Digits that stand for Arabic letters inside a word, as in "dou3a" and "7ajj". */
const LETTERS_BY_DIGIT: Record<string, string> = {
  2: '',
  3: '',
  5: 'kh',
  7: 'h',
  9: 'q',
};

const FILLER_WORDS = new Set(
  `l d j n s c m t qu le la les un une de du des au aux a et ou en pour par sur dans avec
   ne pas ce que qui quoi quel quelle est il on je mon ma mes son sa ses comment quand faire dire faut`.split(
    /\s+/,
  ),
);

/** "al", "el", and the article as it sounds before some letters: "ar", "ach". */
const ARABIC_ARTICLE = /^[ae](?:[ldnrstz]|[scdt]h)$/;

function replaceLetterDigits(word: string): string {
  if (!/[a-z]/.test(word)) return word;
  return word.replace(/\d/g, (digit) => LETTERS_BY_DIGIT[digit] ?? digit);
}

/** Lower-case words and numbers without accents, separated by one space. */
export function normalizeQuery(text: string): string {
  return (
    normalizeSearchText(
      text.slice(0, MAX_QUERY_LENGTH).replace(ELISION, '$1$2 '),
    )
      .replace(/[^a-z0-9ء-ي]+/g, ' ')
      // "baqara255". One digit is a letter.
      .replace(/([a-z])(\d{2,})$/, '$1 $2')
      .trim()
  );
}

export function splitWords(text: string): string[] {
  return normalizeQuery(text)
    .split(' ')
    .map(replaceLetterDigits)
    .filter((word) => word !== '');
}

/** Returns `words` unchanged if all of them are fillers. */
export function removeFillerWords(words: string[]): string[] {
  const keywords = words.filter(
    (word) => !FILLER_WORDS.has(word) && !ARABIC_ARTICLE.test(word),
  );
  return keywords.length > 0 ? keywords : words;
}
