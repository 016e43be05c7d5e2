import { EMAIL_PATTERN, INVISIBLE_MARKS } from '../api/rules.generated';
import { toAsciiDigits } from '../text/toAsciiDigits';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 8;

const WHOLE_CODE = /(?:^|\D)(\d{3})[\s-]?(\d{3})(?!\d)/;

export function isEmailAddress(text: string): boolean {
  return EMAIL_PATTERN.test(text.replace(INVISIBLE_MARKS, '').trim());
}

/**
 * The code field's value after its text changed from `previousCode` to `text`.
 * A pasted code replaces the typed digits, even when it comes inside a sentence.
 */
export function extractCode(text: string, previousCode: string): string {
  const asciiText = toAsciiDigits(text);
  const addedText = asciiText.startsWith(previousCode)
    ? asciiText.slice(previousCode.length)
    : asciiText;
  const pastedCode = WHOLE_CODE.exec(addedText)?.slice(1).join('');
  return pastedCode ?? asciiText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
