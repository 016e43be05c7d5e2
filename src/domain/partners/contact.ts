import { isEmailAddress } from '../account/credentials';
import {
  INVISIBLE_MARKS,
  MIN_CONTACT_DIGIT_COUNT,
  PHONE_PATTERN,
  TYPOGRAPHIC_HYPHENS,
} from '../api/rules.generated';
import { toAsciiDigits } from '../text/toAsciiDigits';

/** Removes what a paste from the address book adds: direction marks and typographic hyphens. */
export function normalizeContact(text: string): string {
  return toAsciiDigits(text)
    .replace(INVISIBLE_MARKS, '')
    .replace(TYPOGRAPHIC_HYPHENS, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** The server's rule, so that a request that is queued offline is not refused later. */
export function isValidContact(text: string): boolean {
  const contact = normalizeContact(text);
  const digitCount = contact.replace(/\D/g, '').length;
  return (
    isEmailAddress(contact) ||
    (PHONE_PATTERN.test(contact) && digitCount >= MIN_CONTACT_DIGIT_COUNT)
  );
}
