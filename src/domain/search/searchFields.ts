import { t } from '../../i18n';
import type { Schemas } from '../api/schemas';
import { listVerseNames } from '../quran/knownPassages';
import type { SearchFields } from './searchItems';

/** What each kind of content is found by, on its own screen and in the search of everything. */

export interface OccasionInvocation {
  occasion: Schemas['Occasion'];
  invocation: Schemas['Invocation'];
}

export interface SeriesLesson {
  series: Schemas['LessonSeries'];
  episode: Schemas['Lesson'];
}

export function listInvocations(
  occasions: readonly Schemas['Occasion'][],
): OccasionInvocation[] {
  return occasions.flatMap((occasion) =>
    occasion.invocations.map((invocation) => ({ occasion, invocation })),
  );
}

export function getInvocationFields({
  occasion,
  invocation,
}: OccasionInvocation): SearchFields {
  return {
    names: [
      invocation.title,
      occasion.title,
      ...listVerseNames(invocation.source),
    ],
    texts: [invocation.textFr, invocation.textAr],
    transliterations: [
      invocation.transliteration,
      t('search.keywords.invocation'),
    ],
  };
}

export function getDivineNameFields(name: Schemas['DivineName']): SearchFields {
  return {
    names: [
      name.transliteration,
      name.textAr,
      name.meaningFr,
      String(name.number),
    ],
  };
}

export function getTermFields(term: Schemas['GlossaryTerm']): SearchFields {
  return {
    names: [
      term.term,
      term.termAr,
      ...`${term.meaningFr}, ${term.alternateSpellings}`.split(/, */),
    ],
    texts: [term.definition],
  };
}

function listQuotationTexts(
  quotation: Schemas['GuideQuotation'] | null,
): string[] {
  return quotation ? [quotation.textFr, quotation.textAr] : [];
}

/** A word with a sign of the transliteration, or alone in parentheses: "la shahāda", "(ghusl)". */
const TRANSLITERATED_WORD =
  /[a-zāīūḍḥṣṭẓʿʾ]*[āīūḍḥṣṭẓʿʾ][a-zāīūḍḥṣṭẓʿʾ]*|\([a-z]+\)/gi;

export function getGuideItemFields(item: Schemas['GuideItem']): SearchFields {
  const steps = item.type === 'illustrated' ? item.steps : [];
  return {
    names: [item.title],
    texts: [
      ...(item.type === 'reminder'
        ? [...listQuotationTexts(item.quotation), item.source]
        : []),
      item.body,
      t(`guide.topics.${item.topic}`),
      ...steps.flatMap((step) => [
        step.title,
        step.caption,
        ...listQuotationTexts(step.quotation),
      ]),
    ],
    transliterations: [
      ...(item.body.match(TRANSLITERATED_WORD) ?? []),
      ...steps.flatMap((step) => step.transliteration ?? []),
    ],
  };
}

export function getSeriesFields(series: Schemas['LessonSeries']): SearchFields {
  return {
    names: [series.title],
    texts: [
      series.description,
      t(`lessons.roles.${series.teacherRole}`),
      series.teacherTitle,
    ],
  };
}

export function getEpisodeFields({ episode }: SeriesLesson): SearchFields {
  return { names: [episode.title] };
}

export function getAnswerFields({
  text,
  answer,
}: Schemas['PublicAnswer']): SearchFields {
  return { names: [text], texts: [answer] };
}

export function getCountryFields({
  name,
  nameAr,
}: Schemas['TravelCountry']): SearchFields {
  return { names: nameAr ? [name, nameAr] : [name] };
}
