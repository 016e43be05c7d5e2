/**
 * Rules that the app must apply exactly as the server does.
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

export const MIN_QUESTION_LENGTH = 20;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_OPEN_QUESTION_COUNT = 3;

export const MAX_CONTACT_NAME_LENGTH = 80;
export const MAX_REQUEST_MESSAGE_LENGTH = 2000;
export const MAX_ATTACHMENT_BYTES = 10 * 1024 * 1024;

export const DIRECTION_LABELS = {
  fr_ar: 'Du français vers l’arabe',
  ar_fr: 'De l’arabe vers le français',
};

/** What a word processor leaves in pasted text, replaced in this order before Markdown is parsed. */
export const MARKDOWN_REPLACEMENTS = [
  // The bullet of Word's second level.
  { pattern: /^[ \t]*o\t/gm, replacement: '• ' },
  // Without a blank line, the paragraph that follows a pasted list would continue its last item.
  {
    pattern:
      /^([ \t]*(?:[\uf020-\uf0ff•▪●·]|\d+[.)]\t).*)\r?\n(?![ \t]*(?:[\uf020-\uf0ff•▪●·]|\d+[.)]\t))/gm,
    replacement: '$1\n\n',
  },
  { pattern: /\r\n?|[\v\f\u0085\u2028\u2029]/g, replacement: '\n' },
  // Word's bullets are private-use characters of its symbol fonts.
  { pattern: /^[ \t]*[\uf020-\uf0ff•▪●·][ \t\u00a0]*/gm, replacement: '- ' },
  { pattern: /[\uf020-\uf0ff]/g, replacement: '•' },
  { pattern: /(\S)\t+/g, replacement: '$1 ' },
  {
    pattern: /(^|[^\w./@[-])www\.(?=[\w-]+\.)/gim,
    replacement: '$1https://www.',
  },
];

export const MARKDOWN_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)/i;

/** A file of our own server. Any other image would tell a third party who reads the text. */
export const MARKDOWN_IMAGE_PATTERN = /^\/media(\/[\w-]+)+\.\w+$/;

export const MAX_OPENINGS_PER_REQUEST = 100;

/** The earlier revisions of a will whose ids are kept. */
export const MAX_PREVIOUS_CHANGE_COUNT = 100;

/** The number of newest items that the app stores. */
export const LATEST_NEWS_COUNT = 50;

/** No backup is older, as the privacy policy says. */
export const BACKUP_RETENTION_DAYS = 30;
