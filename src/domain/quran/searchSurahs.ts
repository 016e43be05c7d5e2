import { normalizeSearchText } from '../text/normalizeSearchText';

interface SearchableSurah {
  number: number;
  nameAr: string;
  nameFr: string;
  transliteration: string;
  verseCount: number;
}

export interface SurahMatch<Surah> {
  surah: Surah;
  /** Set when the query is a reference such as `2:255`. */
  verse?: number;
}

const SURAH_WORD = /^(sourate|sourat|surate|surah|surat|sura|سوره) /;
const REFERENCE = /^(\d+)(?: (?:verset |v )?(\d+))?$/;
const ARTICLE = /^(?:[ae](?:l|[dnrstz]|[sc]h|dh) |les? |la |ال)(?=.)/;

/** French and English spell the same Arabic sounds differently: Youssouf is Yusuf. */
const SPELLING_RULES: [RegExp, string][] = [
  [/ /g, ''],
  [/ou|oo/g, 'u'],
  [/ee/g, 'i'],
  [/ch/g, 'sh'],
  [/dj/g, 'j'],
  [/q/g, 'k'],
  [/iy/g, 'y'],
  [/(.)\1+/g, '$1'],
  [/(..)[eh]$/, '$1'],
];

function simplifySpelling(text: string): string {
  return SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );
}

/** The keys of a normalized name, with and without its article. */
function createKeys(text: string): string[] {
  return [text, text.replace(ARTICLE, '')].map(simplifySpelling);
}

/** 0 for the same name, 1 for its start, 2 for a part of it, and -1 for no match. */
function rankKeys(nameKeys: string[], queryKeys: string[]): number {
  const comparisons = [
    (name: string, query: string) => name === query,
    (name: string, query: string) => name.startsWith(query),
    (name: string, query: string) => name.includes(query),
  ];
  return comparisons.findIndex((compare) =>
    nameKeys.some((name) => queryKeys.some((query) => compare(name, query))),
  );
}

/** Indexes `surahs` once, and returns a search by number, reference or any of the three names. */
export function createSurahSearch<Surah extends SearchableSurah>(
  surahs: Surah[],
): (query: string) => SurahMatch<Surah>[] {
  const entries = surahs.map((surah) => ({
    match: { surah },
    keys: [surah.transliteration, surah.nameFr, surah.nameAr]
      .map(normalizeSearchText)
      .flatMap(createKeys),
  }));

  function findByReference(number: number, verse?: number) {
    const surah = surahs.find((candidate) => candidate.number === number);
    if (!surah) return [];
    if (verse === undefined) return [{ surah }];
    return verse >= 1 && verse <= surah.verseCount ? [{ surah, verse }] : [];
  }

  return (query) => {
    const text = normalizeSearchText(query).replace(SURAH_WORD, '');
    if (text === '') return entries.map(({ match }) => match);
    const [, number, verse] = REFERENCE.exec(text) ?? [];
    if (number) {
      return findByReference(Number(number), verse ? Number(verse) : undefined);
    }

    const queryKeys = createKeys(text);
    return entries
      .map(({ match, keys }) => ({ match, rank: rankKeys(keys, queryKeys) }))
      .filter(({ rank }) => rank >= 0)
      .sort(
        (first, second) =>
          first.rank - second.rank ||
          first.match.surah.number - second.match.surah.number,
      )
      .map(({ match }) => match);
  };
}
