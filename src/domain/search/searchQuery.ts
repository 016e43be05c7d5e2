import { createConsonantPattern } from './consonantPattern';
import { findFrenchEquivalent } from './frenchEquivalents';
import { removeFillerWords, splitWords } from './queryWords';
import { createSoundPattern } from './soundPattern';
import {
  ARABIC_LETTER,
  ARABIC_MARK,
  createArabicPattern,
  createLatinPattern,
  isArabicWord,
  LATIN_LETTER,
} from './spellingPattern';

/** The ways in which one word of a query can match. */
export interface SearchTerm {
  isArabic: boolean;
  /** The start of a word. In Arabic, which joins its particles to a word, any part of one. */
  partial: RegExp;
  whole: RegExp;
  /** A whole word in another spelling of the same sounds. */
  sound: RegExp | null;
  /** The start of a name in another spelling, so that it is found while it is typed. Only in a query of one word. */
  soundPrefix: RegExp | null;
}

export interface SearchQuery {
  terms: SearchTerm[];
  /** The words in their order, fillers included. Null for one word. */
  phrase: RegExp | null;
  /** A whole name, as typed and in another spelling. */
  name: RegExp;
  nameSound: RegExp | null;
  /** A whole name with the same consonants. */
  nameConsonants: RegExp | null;
}

const WORD_START = `(?<!${LATIN_LETTER}[ʿʾ]?)`;
const WORD_END = `(?![ʿʾ]?${LATIN_LETTER})`;
/** Optionally a conjunction, a preposition and the article. */
const ARABIC_PARTICLES = ['[وف]', '[بلك]', '[اٱ]', 'ل']
  .map((letter) => `(?:${letter}${ARABIC_MARK}*)?`)
  .join('');
const ARABIC_WORD_START = `(?<!${ARABIC_LETTER}${ARABIC_MARK}*)${ARABIC_PARTICLES}`;
const ARABIC_WORD_END = `(?!${ARABIC_MARK}*${ARABIC_LETTER})`;
const SEPARATOR = `(?:(?!${LATIN_LETTER}|${ARABIC_LETTER}).)+`;
const NAME_START = `^(?:(?:[ae][a-zḍṣṭẓ]h?|les?|la|l)[ '’-]|[اٱ]${ARABIC_MARK}*ل${ARABIC_MARK}*)?[ʿʾ'’‘]?`;
const NAME_END = `(?:[sxʿʾ'’]|${ARABIC_MARK}*)$`;

const MIN_SOUND_PREFIX_LENGTH = 4;

function compilePattern(source: string): RegExp {
  return new RegExp(source, 'i');
}

/** Without its Arabic article or its French plural. */
function toStem(word: string): string {
  return word.replace(/^ال(?=...)|(?<=...)[sx]$/, '');
}

function createSpellingPattern(word: string): string {
  return isArabicWord(word)
    ? createArabicPattern(word)
    : createLatinPattern(word);
}

/** Also without "abd", without a joined article, as in "elkarim" or "sayidoul", and without a plural. */
function createSoundAlternatives(word: string): string | null {
  if (isArabicWord(word))
    return createArabicPattern(toStem(word), { isAlifOptional: true });
  // "abdoulaziz" becomes "elaziz".
  const name = word.replace(/^abd(?:[ae]|o?u)(?=....)/, 'e');
  const forms = new Set([
    word,
    name,
    name.replace(/^[ae]l(?=....)/, ''),
    word.replace(/(?<=....)(?:s|o?ul)$/, ''),
  ]);
  const patterns = [...forms].flatMap((form) => createSoundPattern(form) ?? []);
  return patterns.length > 0 ? `(?:${patterns.join('|')})` : null;
}

function createTerm(word: string, isOnlyWord: boolean): SearchTerm {
  const isArabic = isArabicWord(word);
  const spelling = createSpellingPattern(toStem(word));
  const sound = createSoundAlternatives(word);
  const [start, end] = isArabic
    ? [ARABIC_WORD_START, ARABIC_WORD_END]
    : [WORD_START, WORD_END];
  const frenchWord = sound && findFrenchEquivalent(sound);
  const orFrenchWord = frenchWord
    ? `|${WORD_START}${createLatinPattern(frenchWord)}${WORD_END}`
    : '';
  const hasSoundPrefix =
    isOnlyWord &&
    sound &&
    word.replace(/e$/, '').length >= MIN_SOUND_PREFIX_LENGTH;
  return {
    isArabic,
    partial: compilePattern((isArabic ? '' : start) + spelling + orFrenchWord),
    whole: compilePattern(`${start}${spelling}[sx]?${end}${orFrenchWord}`),
    sound: sound ? compilePattern(start + sound + end) : null,
    soundPrefix: hasSoundPrefix ? compilePattern(NAME_START + sound) : null,
  };
}

/** Null if `text` has no word. */
export function parseSearchQuery(text: string): SearchQuery | null {
  const words = splitWords(text);
  if (words.length === 0) return null;
  const keywords = removeFillerWords(words);
  const phrase = words.map(createSpellingPattern).join(SEPARATOR);
  const stems = keywords.map(toStem).map(createSpellingPattern).join(SEPARATOR);
  const sounds = [words, keywords].flatMap(
    (list) => createSoundAlternatives(list.join('')) ?? [],
  );
  const consonants = createConsonantPattern(keywords.join(''));
  return {
    terms: keywords.map((word) => createTerm(word, keywords.length === 1)),
    phrase: words.length > 1 ? compilePattern(phrase) : null,
    name: compilePattern(`${NAME_START}(?:${phrase}|${stems})${NAME_END}`),
    nameSound:
      sounds.length > 0
        ? compilePattern(`${NAME_START}(?:${sounds.join('|')})${ARABIC_MARK}*$`)
        : null,
    nameConsonants: consonants
      ? compilePattern(`${NAME_START}${consonants}$`)
      : null,
  };
}
