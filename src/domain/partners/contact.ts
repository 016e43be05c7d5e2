import { isEmailPlausible } from '../account/credentials';
import { toAsciiDigits } from '../text/toAsciiDigits';

const PHONE_CHARACTERS = /^\(?\+?[\d\s()./-]+$/;
const MIN_DIGIT_COUNT = 8;
const MAX_DIGIT_COUNT = 17;

/** Removes what a paste from the address book adds: direction marks and typographic hyphens. */
export function normalizeContact(text: string): string {
  return toAsciiDigits(text)
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A format check before a request is queued offline. The server validates the contact. */
export function isContactPlausible(text: string): boolean {
  const contact = normalizeContact(text);
  const digitCount = contact.replace(/\D/g, '').length;
  const isPhoneNumber =
    PHONE_CHARACTERS.test(contact) &&
    digitCount >= MIN_DIGIT_COUNT &&
    digitCount <= MAX_DIGIT_COUNT;
  return isPhoneNumber || isEmailPlausible(contact);
}
