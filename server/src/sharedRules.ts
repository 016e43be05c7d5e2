/**
 * Rules that the app must apply exactly as the server does, because it accepts input offline.
 * `npm run generate:api` copies these values to the app, and the back office imports them.
 */

/** Zero-width characters and direction marks, which a paste from an address book adds. */
export const INVISIBLE_MARKS =
  /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015]/g;

export const EMAIL_PATTERN =
  /^(?=.{1,254}$)(?!\.)(?!.*\.\.)[\w'+.-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;

/** 2 to 17 digits, with any of the usual separators, in at most 40 characters. */
export const PHONE_PATTERN =
  /^(?=.{1,40}$)\(?\+?[\s()./-]*(?:\d[\s()./-]*){2,17}$/;

/** A short number, such as 112, is no way to reach a person. */
export const MIN_CONTACT_DIGIT_COUNT = 8;

export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_REQUEST_MESSAGE_LENGTH = 2000;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export const DIRECTION_LABELS = {
  fr_ar: 'Du français vers l’arabe',
  ar_fr: 'De l’arabe vers le français',
};
