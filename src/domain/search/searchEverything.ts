import type { Schemas } from '../api/schemas';
import { rankSurahs, type SurahMatch } from '../quran/searchSurahs';
import {
  getAnswerFields,
  getDivineNameFields,
  getEpisodeFields,
  getGuideItemFields,
  getInvocationFields,
  getSeriesFields,
  getTermFields,
  listInvocations,
  type OccasionInvocation,
  type SeriesLesson,
} from './searchFields';
import { rankItems, type SearchMatch } from './searchItems';
import { parseSearchQuery, type SearchQuery } from './searchQuery';

export interface SearchableContent {
  surahs: Schemas['SurahSummary'][];
  /** The surahs whose text is on the phone. */
  surahTexts: Schemas['Surah'][];
  occasions: Schemas['Occasion'][];
  guideItems: Schemas['GuideItem'][];
  series: Schemas['LessonSeries'][];
  episodes: SeriesLesson[];
  divineNames: Schemas['DivineName'][];
  terms: Schemas['GlossaryTerm'][];
  answers: Schemas['PublicAnswer'][];
}

interface ItemsByKind {
  surah: SurahMatch<Schemas['SurahSummary']>;
  verse: { surah: Schemas['Surah']; verse: Schemas['Verse'] };
  invocation: OccasionInvocation;
  guideItem: Schemas['GuideItem'];
  series: Schemas['LessonSeries'];
  episode: SeriesLesson;
  divineName: Schemas['DivineName'];
  term: Schemas['GlossaryTerm'];
  answer: Schemas['PublicAnswer'];
}

export type SearchResult = {
  [Kind in keyof ItemsByKind]: { kind: Kind } & SearchMatch<ItemsByKind[Kind]>;
}[keyof ItemsByKind];

export interface SearchGroup {
  name:
    'quran' | 'invocations' | 'learning' | 'names' | 'glossary' | 'questions';
  results: SearchResult[];
}

/** Shorter words are in most verses. */
const MIN_VERSE_QUERY_LENGTH = 3;

function setKind<Kind extends keyof ItemsByKind, Item>(
  kind: Kind,
  matches: SearchMatch<Item>[],
): ({ kind: Kind } & SearchMatch<Item>)[] {
  return matches.map(({ item, score }) => ({ kind, item, score }));
}

function rankVerses(
  surahs: Schemas['Surah'][],
  query: SearchQuery,
): SearchMatch<ItemsByKind['verse']>[] {
  const field = query.terms.some(({ isArabic }) => isArabic)
    ? 'textAr'
    : 'textFr';
  return surahs.flatMap((surah) =>
    rankItems(surah.verses, (verse) => ({ texts: [verse[field]] }), query).map(
      ({ item, score }) => ({ item: { surah, verse: item }, score }),
    ),
  );
}

function compareResults(first: SearchResult, second: SearchResult): number {
  return second.score - first.score;
}

/** The groups that have results, the one with the best result first. */
export function searchEverything(
  content: SearchableContent,
  text: string,
): SearchGroup[] {
  const query = parseSearchQuery(text);
  if (!query) return [];
  const surahTexts =
    text.trim().length >= MIN_VERSE_QUERY_LENGTH ? content.surahTexts : [];
  const groups: SearchGroup[] = [
    {
      name: 'quran',
      results: [
        ...setKind('surah', rankSurahs(content.surahs, text)),
        ...setKind('verse', rankVerses(surahTexts, query)),
      ],
    },
    {
      name: 'invocations',
      results: setKind(
        'invocation',
        rankItems(
          listInvocations(content.occasions),
          getInvocationFields,
          query,
        ),
      ),
    },
    {
      name: 'learning',
      results: [
        ...setKind(
          'guideItem',
          rankItems(content.guideItems, getGuideItemFields, query),
        ),
        ...setKind('series', rankItems(content.series, getSeriesFields, query)),
        ...setKind(
          'episode',
          rankItems(content.episodes, getEpisodeFields, query),
        ),
      ],
    },
    {
      name: 'names',
      results: setKind(
        'divineName',
        rankItems(content.divineNames, getDivineNameFields, query),
      ),
    },
    {
      name: 'glossary',
      results: setKind('term', rankItems(content.terms, getTermFields, query)),
    },
    {
      name: 'questions',
      results: setKind(
        'answer',
        rankItems(content.answers, getAnswerFields, query),
      ),
    },
  ];
  return groups
    .filter(({ results }) => results.length > 0)
    .map(({ name, results }) => ({
      name,
      results: results.sort(compareResults),
    }))
    .sort((first, second) =>
      compareResults(first.results[0]!, second.results[0]!),
    );
}
