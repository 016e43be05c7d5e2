export const LETTER_POSITIONS = [
  'isolated',
  'initial',
  'medial',
  'final',
] as const;

export type LetterPosition = (typeof LETTER_POSITIONS)[number];

/** The connecting stroke. The font shapes a letter beside it as it would inside a word. */
const TATWEEL = 'ـ';

const NON_JOINING_LETTERS = ['ا', 'د', 'ذ', 'ر', 'ز', 'و'];

/** Every letter joins the previous one; six never join the next. */
export function canJoinNextLetter(letter: string): boolean {
  return !NON_JOINING_LETTERS.includes(letter);
}

export function getLetterForms(letter: string): Record<LetterPosition, string> {
  const suffix = canJoinNextLetter(letter) ? TATWEEL : '';
  return {
    isolated: letter,
    initial: letter + suffix,
    medial: TATWEEL + letter + suffix,
    final: TATWEEL + letter,
  };
}
