import {
  ALIF_WASLA,
  hasMark,
  isBare,
  parseLetters,
  type Letter,
} from './parseLetters.js';

// prettier-ignore
const CONSONANTS: Record<string, string> = {
  ء: 'ʾ', أ: 'ʾ', إ: 'ʾ', ؤ: 'ʾ', ئ: 'ʾ', ب: 'b', ت: 't', ة: 't', ث: 'th', ج: 'j',
  ح: 'ḥ', خ: 'kh', د: 'd', ذ: 'dh', ر: 'r', ز: 'z', س: 's', ش: 'sh', ص: 'ṣ', ض: 'ḍ',
  ط: 'ṭ', ظ: 'ẓ', ع: 'ʿ', غ: 'gh', ف: 'f', ق: 'q', ك: 'k', ل: 'l', م: 'm', ن: 'n',
  ه: 'h', و: 'w', ۥ: 'w', ي: 'y', ى: 'y', ۦ: 'y',
};

/** The names of the disjoined letters that open 29 surahs. */
// prettier-ignore
const LETTER_NAMES: Record<string, string> = {
  ا: 'alif', ل: 'lām', م: 'mīm', ص: 'ṣād', ر: 'rā', ك: 'kāf', ه: 'hā', ي: 'yā',
  ع: 'ʿayn', ط: 'ṭā', س: 'sīn', ح: 'ḥā', ق: 'qāf', ن: 'nūn',
};

const LONG_VOWELS: Record<string, string> = { a: 'ā', u: 'ū', i: 'ī' };
const LENGTHENING_LETTERS: Record<string, string> = {
  a: 'اى',
  u: 'وۥ',
  i: 'يىۦ',
};
const SUN_LETTERS = 'تثدذرزسشصضطظلن';
/** Followed by h, these would read as one consonant. */
const DIGRAPH_START = /[tdksgh]$/;

/** In both spellings, an alif wasla is kept as `ٱ`, and a first hamza as `ʾ`. */
export interface SpelledWord {
  /** When the recitation goes on to the next word. */
  joined: string;
  /** When the recitation stops on this word. */
  pausal: string;
  /** The last consonant, if the next word may assimilate it. */
  assimilableConsonant: string | null;
  hasTanwin: boolean;
  startsWithShadda: boolean;
}

function getConsonant(letter: Letter | undefined): string {
  if (hasMark(letter, 'smallSeen')) return 's';
  return CONSONANTS[letter?.character ?? ''] ?? '';
}

function lengthenVowel(text: string): string {
  return text.replace(/[aui]$/, (vowel) => LONG_VOWELS[vowel] ?? vowel);
}

function isLengthening(letter: Letter, previousVowel: string): boolean {
  if (!isBare(letter)) return false;
  if (letter.character === 'ا' || hasMark(letter, 'daggerAlif')) return true;
  const letters = LENGTHENING_LETTERS[previousVowel.charAt(0)];
  return letters?.includes(letter.character) ?? false;
}

/** The lam of a verb such as iltaqā keeps its sukun before a sun letter, and the article does not. */
function isArticle(letters: Letter[], index: number): boolean {
  const [previous, letter, next] = letters.slice(Math.max(index - 1, 0));
  if (previous?.character !== ALIF_WASLA || letter?.character !== 'ل') {
    return false;
  }
  return hasMark(letter, 'sukun')
    ? !SUN_LETTERS.includes(next?.character ?? '')
    : isBare(letter);
}

function spellConsonant(letters: Letter[], index: number): string {
  const letter = letters[index];
  const next = letters[index + 1];
  if (!letter) return '';
  const consonant = getConsonant(letter);
  if (isArticle(letters, index)) {
    return `${isBare(letter) ? getConsonant(next) : consonant}-`;
  }
  if (isBare(letter) && hasMark(next, 'shadda')) return '';
  if (isBare(letter) && next && hasMark(letter, 'smallMeem')) return 'm';
  // The first half of this doubled consonant ends the previous word, or is the article.
  const isSplit = index === 0 || isArticle(letters, index - 1);
  return hasMark(letter, 'shadda') && !isSplit
    ? consonant.repeat(2)
    : consonant;
}

function spellLetters(letters: Letter[]): string {
  let text = '';
  for (const [index, letter] of letters.entries()) {
    if (letter.character === ALIF_WASLA) {
      text += ALIF_WASLA;
    } else if (hasMark(letter, 'easedHamza')) {
      text += 'ʾa';
    } else if (isLengthening(letter, letters[index - 1]?.vowel ?? '')) {
      text = lengthenVowel(text);
    } else {
      const consonant = spellConsonant(letters, index);
      if (consonant.startsWith('h') && DIGRAPH_START.test(text)) text += '-';
      text += consonant + (hasMark(letter, 'imala') ? 'ē' : letter.vowel);
      if (hasMark(letter, 'daggerAlif')) text = lengthenVowel(text);
    }
  }
  // Neither the divine name nor a relative pronoun is hyphenated.
  return text
    .replace(/ٱl-(?=lāh[aui](mma)?$)/, 'ٱl')
    .replace(/ٱll(?!āh|adh|atī|ātī|āʾī)/, 'ٱl-l');
}

function spellPausalForm(letters: Letter[]): string {
  const isPronounLengthened =
    letters.at(-2)?.character === 'ه' &&
    /[ۥۦ]/.test(letters.at(-1)?.character ?? '');
  const pausedLetters = isPronounLengthened ? letters.slice(0, -1) : letters;
  const text = spellLetters(pausedLetters);
  const last = pausedLetters.findLast((letter) => letter.vowel !== '');
  if (last?.character === 'ة') return text.replace(/t[aui]n?$/, 'h');
  if (last?.vowel === 'an') return text.replace(/an$/, 'ā');
  const ending = last?.vowel.endsWith('n') ? /[ui]n$/ : /[aui]$/;
  return text.replace(ending, '').replace(/uw$/, 'ū').replace(/iy$/, 'ī');
}

export function spellWord(word: string): SpelledWord {
  const allLetters = parseLetters(word);
  if (allLetters.every(isBare)) {
    const names = allLetters.map(({ character }) => LETTER_NAMES[character]);
    return {
      joined: names.join(' '),
      pausal: names.join(' '),
      assimilableConsonant: null,
      hasTanwin: false,
      startsWithShadda: false,
    };
  }
  const pausalLetters = allLetters.filter(
    (letter) => !hasMark(letter, 'silent'),
  );
  const letters = pausalLetters.filter(
    (letter) => !hasMark(letter, 'silentUnlessPaused'),
  );
  const joined = spellLetters(letters);
  const last = letters.at(-1);
  const hasTanwin = letters.some(({ vowel }) => vowel.endsWith('n'));
  const endsWithBareConsonant =
    last !== undefined && isBare(last) && !/[āūī]$/.test(joined);
  const bareConsonant = endsWithBareConsonant ? getConsonant(last) : null;
  return {
    joined,
    pausal: spellPausalForm(pausalLetters),
    assimilableConsonant: hasTanwin ? 'n' : bareConsonant,
    hasTanwin,
    startsWithShadda: hasMark(letters[0], 'shadda'),
  };
}
