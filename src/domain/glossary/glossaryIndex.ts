import { normalizeSearchText } from '../text/normalizeSearchText';

export interface GlossaryTerm {
  id: string;
  term: string;
  termAr: string;
  meaningFr: string;
  /** Comma-separated. */
  alternateSpellings: string;
  definition: string;
}

export interface SortedTerm {
  term: GlossaryTerm;
  /** A to Z, or `#` for a term that starts with no Latin letter. */
  initial: string;
  sortKey: string;
}

export interface GlossaryEntry extends SortedTerm {
  /** The term, its Arabic form, its meaning and its other spellings, normalized. */
  nameKeys: string[];
  /** `nameKeys` and the normalized definition, one per line. */
  fullKey: string;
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
  const nameKeys = [sortKey, ...otherNames.map(normalizeSearchText)];
  const fullKey = [...nameKeys, normalizeSearchText(term.definition)].join(
    '\n',
  );
  return { term, initial, sortKey, nameKeys, fullKey };
}

/** Sorts and normalizes `terms` once, so that a keystroke only compares strings. */
export function buildGlossaryIndex(
  terms: readonly GlossaryTerm[],
): GlossaryEntry[] {
  return sortTerms(terms).map(createEntry);
}

/** From the best kind of match to the weakest. A match in the definition comes after them all. */
const MATCHERS: ((entry: GlossaryEntry, queryKey: string) => boolean)[] = [
  ({ nameKeys }, queryKey) => nameKeys.includes(queryKey),
  ({ sortKey }, queryKey) => sortKey.startsWith(queryKey),
  ({ nameKeys }, queryKey) => nameKeys.some((key) => key.startsWith(queryKey)),
  ({ nameKeys }, queryKey) => nameKeys.some((key) => key.includes(queryKey)),
];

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
  const candidates = entries.filter(({ fullKey }) =>
    queryKeys.some((key) => fullKey.includes(key)),
  );
  const matches = MATCHERS.flatMap((isMatch) =>
    candidates.filter((entry) => queryKeys.some((key) => isMatch(entry, key))),
  );
  return [...new Set([...matches, ...candidates])].map(({ term }) => term);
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
  return initials.flatMap((initial) => [
    initial,
    ...entries
      .filter((entry) => entry.initial === initial)
      .map(({ term }) => term),
  ]);
}
