export const ALIF_WASLA = 'ٱ';

/** The marks of the Uthmani script that change a letter's sound. */
export const MARKS = {
  shadda: '\u0651',
  sukun: '\u0652',
  daggerAlif: '\u0670',
  silent: '\u06df',
  silentUnlessPaused: '\u06e0',
  smallMeem: '\u06e2',
  smallSeen: '\u06dc',
  imala: '\u06ea',
  easedHamza: '\u06ec',
} as const;

const VOWELS: Record<string, string> = {
  '\u064e': 'a',
  '\u064f': 'u',
  '\u0650': 'i',
  '\u064b': 'an',
  '\u064c': 'un',
  '\u064d': 'in',
};

/** Marks that stand for a letter which the script omits. */
const LETTERS_BY_MARK: Record<string, string> = {
  '\u0654': 'ء',
  '\u06e7': 'ي',
  '\u06e8': 'ن',
};

export interface Letter {
  character: string;
  marks: string;
  /** A short vowel, a tanwin such as `un`, or the empty string. */
  vowel: string;
}

/** The ā of Allāh and Allāhumma is not written. */
const DIVINE_NAME =
  /(?<=ٱل|\u0653ل|ل\u0651?\u0650)(ل\u0651\u064e)(?=ه[\u064e-\u0650](?:م\u0651\u064e)?$)/u;
/** The article loses its alif after the particles li and la. */
const PARTICLE_BEFORE_ARTICLE =
  /^((?:[وف]\u064e)?ل\u0651?[\u064e\u0650])(?=ل[^\u064e-\u0650])/u;

export function parseLetters(word: string): Letter[] {
  const completeWord = word
    .replaceAll('\u0640', '')
    // In 2:72, a dagger alif only carries the hamza.
    .replace(`${MARKS.daggerAlif}\u0654`, '\u0654')
    .replace(DIVINE_NAME, `$1${MARKS.daggerAlif}`)
    .replace(PARTICLE_BEFORE_ARTICLE, `$1${ALIF_WASLA}`)
    .replace(/[\u0654\u06e7\u06e8]/g, (mark) => LETTERS_BY_MARK[mark] ?? mark);
  return [...completeWord.matchAll(/(\p{L})(\p{M}*)/gu)].map(
    ([, character = '', marks = '']) => ({
      character,
      marks,
      vowel: [...marks].map((mark) => VOWELS[mark] ?? '').join(''),
    }),
  );
}

export function hasMark(
  letter: Letter | undefined,
  name: keyof typeof MARKS,
): boolean {
  return letter?.marks.includes(MARKS[name]) ?? false;
}

/** A bare letter lengthens a vowel, or is assimilated to the next letter. */
export function isBare(letter: Letter): boolean {
  return (
    letter.vowel === '' &&
    !hasMark(letter, 'sukun') &&
    !hasMark(letter, 'shadda') &&
    !hasMark(letter, 'imala')
  );
}
