import { StackActions, type NavigationAction } from '@react-navigation/native';
import type { IconName } from '../../components/ui';
import { formatVerseId } from '../../domain/quran/verseId';
import type { SearchResult } from '../../domain/search/searchEverything';
import { getGuideItemFields } from '../../domain/search/searchFields';
import { t } from '../../i18n';
import type { ScreenParams } from '../../navigation/types';

export interface ResultDescription {
  key: string;
  icon: IconName;
  title: string;
  /** The subtitle is an excerpt of the first of these that matches, or else of the first. */
  texts: readonly string[];
  isQuran?: boolean;
  action: NavigationAction;
}

function createPushAction<Name extends keyof ScreenParams>(
  name: Name,
  params: ScreenParams[Name],
): NavigationAction {
  return StackActions.push(name, params);
}

export function describeResult({
  kind,
  item,
}: SearchResult): ResultDescription {
  switch (kind) {
    case 'surah': {
      const { surah, verse } = item;
      const { number, transliteration } = surah;
      return {
        key: `surah ${number}:${verse}`,
        icon: 'book-open-page-variant',
        title: verse
          ? `${transliteration} ${formatVerseId({ surah: number, verse })}`
          : transliteration,
        texts: [t('search.surah', { number, name: surah.nameFr })],
        action: createPushAction('Surah', {
          surah: String(number),
          verse: verse?.toString(),
        }),
      };
    }
    case 'verse': {
      const { surah, verse } = item;
      const id = formatVerseId({ surah: surah.number, verse: verse.number });
      return {
        key: id,
        icon: 'book-open-page-variant',
        title: `${surah.transliteration} ${id}`,
        texts: [verse.textFr, verse.textAr],
        isQuran: true,
        action: createPushAction('Surah', {
          surah: String(surah.number),
          verse: String(verse.number),
        }),
      };
    }
    case 'invocation': {
      const { occasion, invocation } = item;
      return {
        key: invocation.id,
        icon: occasion.icon,
        // The same invocation belongs to several occasions.
        title: `${invocation.title} · ${occasion.title}`,
        texts: [invocation.textFr, invocation.textAr],
        isQuran: invocation.isQuranic,
        action: createPushAction('Occasion', {
          id: occasion.id,
          invocationId: invocation.id,
        }),
      };
    }
    case 'guideItem':
      return {
        key: item.id,
        icon: 'compass-outline',
        title: item.title,
        texts: [
          t(`guide.types.${item.type}`),
          ...(getGuideItemFields(item).texts ?? []),
        ],
        isQuran: item.type === 'reminder' && item.quotation.isQuran,
        action: createPushAction('GuideItem', { id: item.id }),
      };
    case 'series':
      return {
        key: item.id,
        icon: 'school-outline',
        title: item.title,
        texts: [t('search.series'), item.description],
        action: createPushAction('LessonSeries', { id: item.id }),
      };
    case 'episode': {
      const { series, episode } = item;
      return {
        key: episode.id,
        icon: episode.mediaType === 'video' ? 'play-box-outline' : 'headphones',
        title: episode.title,
        texts: [t('search.episode', { title: series.title })],
        action: createPushAction('LessonEpisode', {
          seriesId: series.id,
          id: episode.id,
        }),
      };
    }
    case 'divineName':
      return {
        key: item.id,
        icon: 'star-four-points-outline',
        title: item.transliteration,
        texts: [item.meaningFr],
        action: createPushAction('DivineName', { number: String(item.number) }),
      };
    case 'term':
      return {
        key: item.id,
        icon: 'book-alphabet',
        title: `${item.term} · ${item.meaningFr}`,
        texts: [item.definition],
        action: createPushAction('Glossary', { searchText: item.term }),
      };
    case 'answer':
      return {
        key: item.id,
        icon: 'message-question-outline',
        title: item.text,
        texts: [t('search.answer'), item.answer],
        action: createPushAction('PublicAnswer', { id: item.id }),
      };
  }
}
