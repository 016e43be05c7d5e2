import { useNavigation } from '@react-navigation/native';
import { formatGuideCaption } from '../../components/guide/guidePresentation';
import { getGuideArtwork } from '../../domain/guide/getGuideArtwork';
import type { BookmarkTarget } from '../../domain/records/memberRecord';
import { useGuide } from '../../hooks/useGuide';
import { useOccasions } from '../../hooks/useInvocations';
import {
  useAllSeriesDetails,
  useLessonIndex,
  useSeriesList,
} from '../../hooks/useLessons';
import { t } from '../../i18n';
import { getSeriesArtwork } from '../../services/tracks/lessonTracks';
import type { BookmarkDescription } from './BookmarkRow';

type Lookup = (id: string) => BookmarkDescription | undefined;

interface TargetSource {
  find: Lookup;
  /** True once a target that `find` misses is known to be withdrawn. */
  isLoaded: boolean;
  error: unknown;
}

function useInvocationSource(): TargetSource {
  const navigation = useNavigation();
  const { data: occasions, error } = useOccasions();
  const find: Lookup = (invocationId) => {
    for (const { id, title, icon, invocations } of occasions ?? []) {
      const invocation = invocations.find((item) => item.id === invocationId);
      if (!invocation) continue;
      return {
        title: invocation.title,
        subtitle: `${t('bookmarks.types.invocation')} · ${title}`,
        artwork: { tint: 'plum', icon },
        open: () => navigation.navigate('Occasion', { id, invocationId }),
      };
    }
    return undefined;
  };
  return { find, isLoaded: occasions !== undefined, error };
}

function useGuideSource(): TargetSource {
  const navigation = useNavigation();
  const { data: items, error } = useGuide();
  const find: Lookup = (id) => {
    const item = items?.find((candidate) => candidate.id === id);
    return (
      item && {
        title: item.title,
        subtitle: formatGuideCaption(item),
        artwork: getGuideArtwork(item),
        open: () => navigation.navigate('GuideItem', { id }),
      }
    );
  };
  return { find, isLoaded: items !== undefined, error };
}

function useLessonSource(): TargetSource {
  const navigation = useNavigation();
  const { data: allSeries, error } = useSeriesList();
  const loadedSeriesCount = useAllSeriesDetails().length;
  const lessonIndex = useLessonIndex();
  const find: Lookup = (id) => {
    const lesson = lessonIndex.get(id);
    if (!lesson) return undefined;
    const { series, episode } = lesson;
    return {
      title: episode.title,
      subtitle: `${t('bookmarks.types.lesson')} · ${series.title}`,
      artwork: getSeriesArtwork(series),
      open: () =>
        navigation.navigate('LessonEpisode', { seriesId: series.id, id }),
    };
  };
  return { find, isLoaded: allSeries?.length === loadedSeriesCount, error };
}

/** Describes any bookmark but a valid verse, which `VerseBookmarkRow` reads by itself. */
export function useDescribeBookmark(): (
  target: BookmarkTarget,
) => BookmarkDescription {
  const sources: Record<BookmarkTarget['targetType'], TargetSource> = {
    verse: { find: () => undefined, isLoaded: true, error: null },
    invocation: useInvocationSource(),
    guide: useGuideSource(),
    lesson: useLessonSource(),
  };
  return ({ targetType, targetId }) => {
    const { find, isLoaded, error } = sources[targetType];
    const pendingKey = error ? 'common.availableOnline' : 'common.loading';
    return (
      find(targetId) ?? {
        title: t(`bookmarks.types.${targetType}`),
        subtitle: t(isLoaded && !error ? 'bookmarks.unavailable' : pendingKey),
        artwork: { tint: 'gold', icon: 'bookmark-outline' },
      }
    );
  };
}
