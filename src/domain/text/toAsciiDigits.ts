/** Arabic-Indic (U+0660) and Persian (U+06F0) digits: both blocks start at a multiple of 16. */
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

export function toAsciiDigits(text: string): string {
  return text.replace(ARABIC_DIGITS, (digit) =>
    String(digit.charCodeAt(0) % 16),
  );
}
