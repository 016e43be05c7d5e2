import type { Schemas } from '../api/schemas';
import { normalizeSearchText } from '../text/normalizeSearchText';

export type GlossaryTerm = Schemas['GlossaryTerm'];

export interface SortedTerm {
  term: GlossaryTerm;
  /** A to Z, or `#` for a term that starts with no Latin letter. */
  initial: string;
  sortKey: string;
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
