// Generated from server/src/sharedRules.ts.
export const BACKUP_RETENTION_DAYS = 30;
export const DIRECTION_LABELS = {
  fr_ar: 'Du français vers l’arabe',
  ar_fr: 'De l’arabe vers le français'
};
export const EMAIL_PATTERN = /^(?=.{1,254}$)(?!\.)(?!.*\.\.)[\w'+.-]*[\w+-]@(?:[a-z\d][a-z\d-]*\.)+[a-z]{2,}$/i;
export const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
export const LATEST_NEWS_COUNT = 50;
export const MARKDOWN_IMAGE_PATTERN = /^\/media(\/[\w-]+)+\.\w+$/;
export const MARKDOWN_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;
export const MARKDOWN_REPLACEMENTS = [
  { pattern: /^[ \t]*o\t/gm, replacement: '• ' },
  {
    pattern: /^([ \t]*(?:[\uf020-\uf0ff•▪●·]|\d+[.)]\t).*)\r?\n(?![ \t]*(?:[\uf020-\uf0ff•▪●·]|\d+[.)]\t))/gm,
    replacement: '$1\n\n'
  },
  { pattern: /\r\n?|[\v\f\u0085\u2028\u2029]/g, replacement: '\n' },
  {
    pattern: /^[ \t]*[\uf020-\uf0ff•▪●·][ \t\u00a0]*/gm,
    replacement: '- '
  },
  { pattern: /[\uf020-\uf0ff]/g, replacement: '•' },
  { pattern: /(\S)\t+/g, replacement: '$1 ' },
  {
    pattern: /(^|[^\w./@[-])www\.(?=[\w-]+\.)/gim,
    replacement: '$1https://www.'
  }
];
export const MAX_ATTACHMENT_BYTES = 10485760;
export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_OPENINGS_PER_REQUEST = 100;
export const MAX_OPEN_QUESTION_COUNT = 3;
export const MAX_PREVIOUS_CHANGE_COUNT = 100;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_REQUEST_MESSAGE_LENGTH = 2000;
export const MIN_CONTACT_DIGIT_COUNT = 8;
export const MIN_QUESTION_LENGTH = 20;
export const PHONE_PATTERN = /^(?=.{1,40}$)\(?\+?[\s()./-]*(?:\d[\s()./-]*){2,17}$/;
export const TYPOGRAPHIC_HYPHENS = /[\u2010-\u2015]/g;
