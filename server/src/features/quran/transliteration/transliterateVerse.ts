import { ALIF_WASLA } from './parseLetters.js';
import { separateParticles } from './separateParticles.js';
import { spellWord, type SpelledWord } from './spellWord.js';

/** The marks that require, advise or allow a stop. */
const STOP_MARK = / [\u06d6\u06d7\u06d8\u06da] /;
/** A stop is made at only one mark of a pair: here, the second. */
const PAIRED_STOP_MARKS = /(\u06db[^\u06db]*)\u06db/;
/** A short silence, which prevents assimilation. */
const SAKTA_MARK = ' \u06dc ';

const SHORT_VOWELS: Record<string, string> = { ā: 'a', ū: 'u', ī: 'i' };
const FIRST_CONSONANT = /^(?:[tdksg]h|.)/;
const ARTICLE = /^(?:ll|l-|([tds]h|.)-\1)/;
/** The u of these words is not their stem's vowel, so they start with i. */
const STEM_WITHOUT_U = /^ٱ(mshū|qḍū|bnū|mḍū|ʾtū|smu|bnu|mru)/;

/** An alif wasla is pronounced only at the start of a phrase. */
function pronounceAlifWasla(text: string): string {
  if (!text.startsWith(ALIF_WASLA)) return text;
  const rest = text.slice(1);
  if (ARTICLE.test(rest)) return `a${rest}`;
  const hasU = /^[^aiāī]*?[uū]/.test(rest) && !STEM_WITHOUT_U.test(text);
  // A hamza without a vowel then lengthens the one before it.
  if (rest.startsWith('ʾ')) return (hasU ? 'ū' : 'ī') + rest.slice(1);
  return (hasU ? 'u' : 'i') + rest;
}

function joinToNextWord(word: SpelledWord, next: SpelledWord): string {
  const { joined, assimilableConsonant } = word;
  if (next.joined.startsWith(ALIF_WASLA)) {
    if (word.hasTanwin) return `${joined}i`;
    return joined.replace(/[āūī]$/, (vowel) => SHORT_VOWELS[vowel] ?? vowel);
  }
  if (!assimilableConsonant) return joined;
  const stem = joined.slice(0, -assimilableConsonant.length);
  const nextConsonant = FIRST_CONSONANT.exec(next.joined)?.[0] ?? '';
  const isNun = assimilableConsonant === 'n';
  if (isNun && nextConsonant === 'b') return `${stem}m`;
  const isAssimilated =
    next.startsWithShadda || (isNun && /[ywmnlr]/.test(nextConsonant));
  return isAssimilated ? stem + nextConsonant : joined;
}

/** `phrase` is recited in one breath. */
function transliteratePhrase(phrase: string): string {
  const words = phrase
    .split(' ')
    .filter((word) => /\p{L}/u.test(word))
    .map(spellWord);
  const text = words
    .map((word, index) => {
      const next = words[index + 1];
      return next ? joinToNextWord(word, next) : word.pausal;
    })
    .map(separateParticles)
    .join(' ');
  return pronounceAlifWasla(text)
    .replaceAll(ALIF_WASLA, '')
    .replace(/(?<=^|[ -])ʾ(?=[aiuāīū])/g, '')
    .replace(/^allāh/, 'Allāh');
}

/** Spells a verse of Tanzil's Uthmani text as it is recited in the reading of Ḥafṣ. */
export function transliterateVerse(textAr: string): string {
  return textAr
    .replace(PAIRED_STOP_MARKS, '$1\u06da')
    .split(STOP_MARK)
    .map((phrase) =>
      phrase.split(SAKTA_MARK).map(transliteratePhrase).join('… '),
    )
    .join(', ')
    .replace(/(?<=^ʿ?)[^ʿ]/, (letter) => letter.toUpperCase());
}
