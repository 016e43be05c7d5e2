import { normalizeQuery } from '../search/queryWords';
import { rankItems, type SearchMatch } from '../search/searchItems';
import { parseSearchQuery } from '../search/searchQuery';
import { getDivisionCount, getDivisionStart, type Division } from './divisions';
import { KNOWN_PASSAGES, type KnownPassage } from './knownPassages';

interface SearchableSurah {
  number: number;
  nameAr: string;
  nameFr: string;
  transliteration: string;
  verseCount: number;
}

export interface SurahMatch<Surah> {
  surah: Surah;
  /** Set when the query names a verse, such as `2:255`, or the start of a division, such as `juz 30`. */
  verse?: number;
}

/** Above the score of any name. */
const REFERENCE_SCORE = 2000;

/** A shorter text would bring in a passage for a part of one of its many names. */
const MIN_KNOWN_NAME_LENGTH = 4;

const SURAH_WORD =
  /^(?:(?:la|le) )?(?:s(?:ou|u|o)ra(?:te?|h)?|coran|quran|سوره) (?:(?:de la|de|du|des|n°?|no|numero) )?/;
/** Captures the first verse of "2:255-257". */
const VERSE_RANGE = /([^\d\s]\s*\d+)\s*[-–]\s*\d+\s*$/;
/** Applied in order, to put a reference in the form "2 255" or "juz 30". */
const REFERENCE_RULES: [RegExp, string][] = [
  [/^(?:le )?verset (\d+) (?:de la |de |du |d )?(.+)$/, '$2 $1'],
  [/^(\d+) ?(?:e|eme|er) (\S+)$/, '$2 $1'],
  [/^s ?(?=\d)/, ''],
  [/^(\d+) ?v ?(?=\d)/, '$1 '],
  [SURAH_WORD, ''],
];
const VERSE_NUMBER = /^(.+?) (?:(?:verset|v|aya[ht]?|ايه) ?)?(\d+)$/;

const DIVISION_PATTERNS: [Division, RegExp][] = [
  ['juz', /^(?:d?j(?:ou|u|o)z+[ae2]?|جزء|الجزء) ?(\d+)$/],
  ['hizb', /^(?:hi[zs]b|حزب|الحزب) ?(\d+)$/],
  ['page', /^(?:page|p|صفحه) ?(\d+)$/],
];

interface NamedMatch<Surah> {
  match: SurahMatch<Surah>;
  names: string[];
}

function listNamedMatches<Surah extends SearchableSurah>(
  surahs: Surah[],
  passages: KnownPassage[],
): NamedMatch<Surah>[] {
  return [
    ...surahs.map((surah) => ({
      match: { surah },
      names: [surah.transliteration, surah.nameFr, surah.nameAr],
    })),
    ...passages.flatMap(({ surah, verse, names }) =>
      findPassage(surahs, surah, verse).map((match) => ({ match, names })),
    ),
  ];
}

function rankByName<Surah extends SearchableSurah>(
  surahs: Surah[],
  text: string,
): SearchMatch<SurahMatch<Surah>>[] {
  const query = parseSearchQuery(text);
  if (!query) return [];
  const passages = text.length >= MIN_KNOWN_NAME_LENGTH ? KNOWN_PASSAGES : [];
  const matches = rankItems(
    listNamedMatches(surahs, passages),
    ({ names }) => ({ names }),
    query,
  ).map(({ item, score }) => ({ item: item.match, score }));
  // A surah that matches by two of its names keeps its best rank.
  return matches.filter(
    ({ item }, index) =>
      index ===
      matches.findIndex(
        (other) =>
          other.item.surah === item.surah && other.item.verse === item.verse,
      ),
  );
}

function findPassage<Surah extends SearchableSurah>(
  surahs: Surah[],
  surahNumber: number,
  verse?: number,
): SurahMatch<Surah>[] {
  const surah = surahs.find(({ number }) => number === surahNumber);
  if (!surah) return [];
  if (verse === undefined) return [{ surah }];
  return verse >= 1 && verse <= surah.verseCount ? [{ surah, verse }] : [];
}

/** Null if `text` is not a reference with a number. */
function findReference<Surah extends SearchableSurah>(
  surahs: Surah[],
  text: string,
): SurahMatch<Surah>[] | null {
  if (/^\d+$/.test(text)) return findPassage(surahs, Number(text));

  for (const [division, pattern] of DIVISION_PATTERNS) {
    const digits = pattern.exec(text)?.[1];
    if (!digits) continue;
    const number = Number(digits);
    if (number < 1 || number > getDivisionCount(division)) return [];
    const { surah, verse } = getDivisionStart(division, number);
    return findPassage(surahs, surah, verse);
  }

  const [, surahText, verse] = VERSE_NUMBER.exec(text) ?? [];
  if (!surahText) return null;
  const [best] = rankSurahs(surahs, surahText);
  return best
    ? findPassage(surahs, best.item.surah.number, Number(verse))
    : null;
}

function normalizeReference(text: string): string {
  return REFERENCE_RULES.reduce(
    (reference, [pattern, replacement]) =>
      reference.replace(pattern, replacement),
    normalizeQuery(text.replace(VERSE_RANGE, '$1')),
  );
}

/** Matches a number, a reference, a division, a name of a surah or a well-known name of a verse. */
export function rankSurahs<Surah extends SearchableSurah>(
  surahs: Surah[],
  text: string,
): SearchMatch<SurahMatch<Surah>>[] {
  const normalizedText = normalizeReference(text);
  const references = findReference(surahs, normalizedText);
  if (references)
    return references.map((item) => ({ item, score: REFERENCE_SCORE }));
  return rankByName(surahs, normalizedText);
}

/** The search lists every surah for a blank query. */
export function createSurahSearch<Surah extends SearchableSurah>(
  surahs: Surah[],
): (query: string) => SurahMatch<Surah>[] {
  return (query) =>
    query.trim() === ''
      ? surahs.map((surah) => ({ surah }))
      : rankSurahs(surahs, query).map(({ item }) => item);
}
