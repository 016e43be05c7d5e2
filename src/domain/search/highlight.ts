import type { SearchQuery } from './searchQuery';
import { ARABIC_LETTER, ARABIC_MARK, LATIN_LETTER } from './spellingPattern';

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const WORD_CHARACTER = `(?:${LATIN_LETTER}|${ARABIC_LETTER}|${ARABIC_MARK}|[ʿʾ])`;

const MARKDOWN_MARKS = /\*|^[#>-]+ /gm;

/** In characters: what an excerpt shows before its first match, and in all. */
const EXCERPT_LEAD_LENGTH = 30;
const EXCERPT_LENGTH = 220;

/** Extends each match to whole words, since a change of style inside an Arabic word breaks its joining. */
function createWordPattern(patterns: (RegExp | null)[]): RegExp | null {
  const sources = patterns.flatMap((pattern) => pattern?.source ?? []);
  if (sources.length === 0) return null;
  return new RegExp(
    `(${WORD_CHARACTER}*?(?:${sources.join('|')})${WORD_CHARACTER}*)`,
    'i',
  );
}

/** The words as typed or, in a text without any, their other spellings. */
function findMatchPattern(
  text: string,
  query: SearchQuery,
): RegExp | undefined {
  return [
    createWordPattern(query.terms.map(({ partial }) => partial)),
    createWordPattern([
      query.nameSound,
      ...query.terms.map(({ sound }) => sound),
    ]),
  ].find((pattern): pattern is RegExp => pattern?.test(text) === true);
}

export function splitByMatches(
  text: string,
  query: SearchQuery,
): TextSegment[] {
  const pattern = findMatchPattern(text, query);
  return (pattern ? text.split(pattern) : [text])
    .map((part, index) => ({ text: part, isMatch: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

/** One line from the first of `texts` that holds a typed word, starting shortly before it; else the first text. */
export function createExcerpt(
  texts: readonly string[],
  query: SearchQuery,
): string {
  const pattern = new RegExp(
    query.terms.map(({ partial }) => partial.source).join('|'),
    'i',
  );
  const text = (
    texts.find((candidate) => pattern.test(candidate)) ??
    texts[0] ??
    ''
  )
    .replace(MARKDOWN_MARKS, '')
    .replace(/[ \n]+/g, ' ');
  const leadIndex = text.search(pattern) - EXCERPT_LEAD_LENGTH;
  const startIndex = leadIndex > 0 ? text.lastIndexOf(' ', leadIndex) + 1 : 0;
  const excerpt = text.slice(startIndex, startIndex + EXCERPT_LENGTH);
  return startIndex > 0 ? `… ${excerpt}` : excerpt;
}
