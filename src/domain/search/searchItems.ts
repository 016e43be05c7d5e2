import {
  parseSearchQuery,
  type SearchQuery,
  type SearchTerm,
} from './searchQuery';

export interface SearchFields {
  /** Titles and other short names, which rank first and match in any spelling. */
  names?: readonly string[];
  /** Prose, which matches as it is spelled. */
  texts?: readonly string[];
  /** Arabic in Latin letters, which matches in any spelling. */
  transliterations?: readonly string[];
}

export interface SearchMatch<Item> {
  item: Item;
  score: number;
}

const SCORES = {
  name: 1000,
  nameSound: 900,
  phrase: 50,
  wordInName: 70,
  soundInName: 60,
  partInName: 40,
  soundPrefix: 30,
  wordInText: 20,
  soundInText: 15,
  partInText: 10,
  nameConsonants: 1,
};

function matchesAny(
  pattern: RegExp | null,
  texts: readonly string[] = [],
): boolean {
  return pattern !== null && texts.some((text) => pattern.test(text));
}

function scoreTerm(
  term: SearchTerm,
  { names, texts, transliterations }: SearchFields,
): number {
  if (names) {
    if (matchesAny(term.whole, names)) return SCORES.wordInName;
    if (matchesAny(term.sound, names)) return SCORES.soundInName;
    if (matchesAny(term.partial, names)) return SCORES.partInName;
    if (matchesAny(term.soundPrefix, names)) return SCORES.soundPrefix;
  }
  if (matchesAny(term.partial, texts)) {
    return matchesAny(term.whole, texts)
      ? SCORES.wordInText
      : SCORES.partInText;
  }
  if (!transliterations) return 0;
  if (matchesAny(term.sound, transliterations)) return SCORES.soundInText;
  return matchesAny(term.partial, transliterations) ? SCORES.partInText : 0;
}

/** 0 unless the query is a whole name, or each of its words matches. */
function scoreFields(query: SearchQuery, fields: SearchFields): number {
  const { names, texts } = fields;
  if (names && matchesAny(query.name, names)) return SCORES.name;
  if (names && matchesAny(query.nameSound, names)) return SCORES.nameSound;

  let score = 0;
  for (const term of query.terms) {
    const termScore = scoreTerm(term, fields);
    if (termScore === 0) {
      return names && matchesAny(query.nameConsonants, names)
        ? SCORES.nameConsonants
        : 0;
    }
    score += termScore;
  }
  const hasPhrase =
    matchesAny(query.phrase, names) || matchesAny(query.phrase, texts);
  return hasPhrase ? score + SCORES.phrase : score;
}

/** The best match first. Equal matches keep the order of `items`. */
export function rankItems<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  query: SearchQuery,
): SearchMatch<Item>[] {
  const matches: SearchMatch<Item>[] = [];
  for (const item of items) {
    const score = scoreFields(query, getFields(item));
    if (score > 0) matches.push({ item, score });
  }
  // Many French words share their consonants with a name, so those matches are only a fallback.
  const closeMatches = matches.filter(
    ({ score }) => score > SCORES.nameConsonants,
  );
  return (closeMatches.length > 0 ? closeMatches : matches).sort(
    (first, second) => second.score - first.score,
  );
}

/** Returns every item if `text` has no word. */
export function searchItems<Item>(
  items: readonly Item[],
  getFields: (item: Item) => SearchFields,
  text: string,
): Item[] {
  const query = parseSearchQuery(text);
  if (!query) return [...items];
  return rankItems(items, getFields, query).map(({ item }) => item);
}
