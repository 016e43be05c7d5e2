// Generated from server/src/sharedRules.ts.
export const DIRECTION_LABELS = {
  fr_ar: 'Du français vers l’arabe',
  ar_fr: 'De l’arabe vers le français'
};
export const EMAIL_PATTERN = /^(?=.{1,254}$)(?!\.)(?!.*\.\.)[\w'+.-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;
export const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
export const MAX_ATTACHMENT_BYTES = 10485760;
export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_REQUEST_MESSAGE_LENGTH = 2000;
export const MIN_CONTACT_DIGIT_COUNT = 8;
export const PHONE_PATTERN = /^(?=.{1,40}$)\(?\+?[\s()./-]*(?:\d[\s()./-]*){2,17}$/;
export const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015]/g;
