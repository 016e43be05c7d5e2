import { sql, type SQL } from 'drizzle-orm';

const MAX_QUERY_WORD_COUNT = 12;

/**
 * Splits on anything but letters and digits, and drops accents, Arabic vowels and elided articles.
 * PostgreSQL's parser depends on the database's locale: in the C locale, `l’imam` is one word.
 */
function splitWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\p{M}\p{Lm}]/gu, '')
    .toLowerCase()
    .split(/[^\p{L}\p{N}]+/u)
    .filter((word) => word.length > 1 || /\d/.test(word));
}

/** The values of the two `tsvector` columns of `publishedAnswers`. */
export function createLexemes(
  question: string,
  answer: string,
): { questionLexemes: SQL; allLexemes: SQL } {
  const questionWords = splitWords(question).join(' ');
  const answerWords = splitWords(answer).join(' ');
  // Unstemmed words let a prefix that is longer than the stem match: `ablutio` for `ablut`.
  const questionLexemes = sql`strip(to_tsvector('french_unaccent', ${questionWords}) || to_tsvector('simple', ${questionWords}))`;
  return {
    questionLexemes,
    allLexemes: sql`strip(${questionLexemes} || to_tsvector('french_unaccent', ${answerWords}))`,
  };
}

/** Two `tsquery` values that require every word, or null without a word. In `prefixQuery`, the last word may be unfinished. */
export function createSearchQueries(
  searchText: string,
): { exactQuery: SQL; prefixQuery: SQL } | null {
  // Words hold only letters and digits, so none is a `tsquery` operator.
  const terms = splitWords(searchText)
    .slice(0, MAX_QUERY_WORD_COUNT)
    .join(' & ');
  if (!terms) return null;
  return {
    exactQuery: sql`to_tsquery('french_unaccent', ${terms})`,
    prefixQuery: sql`to_tsquery('french_unaccent', ${`${terms}:*`})`,
  };
}
