import type { Schemas } from '../api/schemas';
import { normalizeSearchText } from '../text/normalizeSearchText';

export type GlossaryTerm = Schemas['GlossaryTerm'];

export interface SortedTerm {
  term: GlossaryTerm;
  /** A to Z, or `#` for a term that starts with no Latin letter. */
  initial: string;
  sortKey: string;
}

export interface GlossaryEntry extends SortedTerm {
  /** The term, its Arabic form, its meaning and its other spellings, normalized, each between two line feeds. */
  namesKey: string;
  definitionKey: string;
}

export function sortTerms(terms: readonly GlossaryTerm[]): SortedTerm[] {
  return terms
    .map((term) => {
      const sortKey = normalizeSearchText(term.term);
      const initial = /^[a-z]/.test(sortKey)
        ? sortKey.charAt(0).toUpperCase()
        : '#';
      return { term, initial, sortKey };
    })
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
}

function createEntry({ term, initial, sortKey }: SortedTerm): GlossaryEntry {
  const otherNames = [
    term.termAr,
    ...term.meaningFr.split(','),
    ...term.alternateSpellings.split(','),
  ];
  const names = [sortKey, ...otherNames.map(normalizeSearchText)];
  const namesKey = `\n${names.join('\n')}\n`;
  const definitionKey = normalizeSearchText(term.definition);
  return { term, initial, sortKey, namesKey, definitionKey };
}

/** Sorts and normalizes `terms` once, so that a keystroke only compares strings. */
export function buildGlossaryIndex(
  terms: readonly GlossaryTerm[],
): GlossaryEntry[] {
  return sortTerms(terms).map(createEntry);
}

const RANK_COUNT = 5;

/** 0 for a whole name, then the start of the term, the start of a name, a part of one, and the definition. Infinity for no match. */
function getMatchRank(
  { sortKey, namesKey, definitionKey }: GlossaryEntry,
  queryKey: string,
): number {
  if (!namesKey.includes(queryKey)) {
    return definitionKey.includes(queryKey) ? 4 : Infinity;
  }
  if (namesKey.includes(`\n${queryKey}\n`)) return 0;
  if (sortKey.startsWith(queryKey)) return 1;
  return namesKey.includes(`\n${queryKey}`) ? 2 : 3;
}

/** The article, which people type before an Arabic word and the entries omit. */
const LEADING_ARTICLE = /^(?:(?:al|el|le|la|les) |ال)(?=..)/;

/** Returns the matching terms, best first and then in alphabetical order. */
export function searchGlossary(
  entries: readonly GlossaryEntry[],
  query: string,
): GlossaryTerm[] {
  const queryKey = normalizeSearchText(query);
  const queryKeys = [
    ...new Set([queryKey, queryKey.replace(LEADING_ARTICLE, '')]),
  ];
  const termsByRank = Array.from(
    { length: RANK_COUNT },
    (): GlossaryTerm[] => [],
  );
  for (const entry of entries) {
    const ranks = queryKeys.map((key) => getMatchRank(entry, key));
    termsByRank[Math.min(...ranks)]?.push(entry.term);
  }
  return termsByRank.flat();
}

/** A term, or the initial that heads the terms after it. */
export type GlossaryRow = GlossaryTerm | string;

export function listInitials(entries: readonly SortedTerm[]): string[] {
  return [...new Set(entries.map(({ initial }) => initial))];
}

/** The terms that start with each of `initials`, under that initial. */
export function groupByInitial(
  entries: readonly SortedTerm[],
  initials: readonly string[],
): GlossaryRow[] {
  const groups = new Map(
    initials.map((initial): [string, GlossaryRow[]] => [initial, [initial]]),
  );
  for (const { initial, term } of entries) groups.get(initial)?.push(term);
  return [...groups.values()].flat();
}
