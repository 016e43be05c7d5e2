export const PROSTRATION_MARK = '\u06e9';

/** The font draws the digits that follow it inside an ornament. */
const END_OF_VERSE = '\u06dd';
const ARABIC_INDIC_ZERO = 0x660;

/** A line must not break between a word and its pause or prostration mark. */
export function attachMarks(textAr: string): string {
  return textAr.replace(/ (?=[\u06d6-\u06dc\u06e9])/g, '\u00a0');
}

export function formatVerseMarker(verseNumber: number): string {
  const digits = String(verseNumber).replace(/\d/g, (digit) =>
    String.fromCharCode(ARABIC_INDIC_ZERO + Number(digit)),
  );
  return END_OF_VERSE + digits;
}
