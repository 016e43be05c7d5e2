import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import {
  ActionSheet,
  type SheetAction,
  type SheetVisibilityProps,
} from '../../components/ui';
import { useBookmark } from '../../hooks/useBookmarks';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { usePlayNext } from '../../hooks/usePlayNext';
import { useServices } from '../../hooks/useServices';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { createLessonTrack } from '../../services/tracks/lessonTracks';
import { usePlayEpisode } from './usePlayEpisode';

export function EpisodeMenu({
  series,
  episode,
  ...sheetProps
}: SeriesEpisode & SheetVisibilityProps): ReactElement {
  const { player } = useServices();
  const navigation = useNavigation();
  const track = createLessonTrack(series, episode);
  const { state } = useTrackProgress(track);
  const { isBookmarked, toggleBookmark } = useBookmark('lesson', episode.id);
  const playNext = usePlayNext(track);
  const { listen } = usePlayEpisode({ series, episode });

  const actions: SheetAction[] = [];
  if (playNext) {
    actions.push({
      label: t('player.playNext'),
      icon: 'playlist-plus',
      onPress: playNext,
    });
  }
  if (track.videoUrl !== undefined) {
    actions.push({
      label: t('player.listenToVideo'),
      icon: 'headphones',
      onPress: listen,
    });
  }
  actions.push(
    {
      label: t('lessons.menu.details'),
      icon: 'text-box-outline',
      onPress: () =>
        navigation.navigate('LessonEpisode', {
          seriesId: series.id,
          id: episode.id,
        }),
    },
    {
      label: t(isBookmarked ? 'bookmarkButton.remove' : 'bookmarkButton.add'),
      icon: isBookmarked ? 'bookmark' : 'bookmark-outline',
      onPress: toggleBookmark,
    },
  );
  if (state !== 'finished') {
    actions.push({
      label: t('lessons.menu.markFinished'),
      icon: 'check',
      onPress: () => player.setFinished(track, true),
    });
  }
  if (state !== 'new') {
    actions.push({
      label: t('lessons.menu.markNew'),
      icon: 'restore',
      onPress: () => player.setFinished(track, false),
    });
  }

  return (
    <ActionSheet {...sheetProps} title={episode.title} actions={actions} />
  );
}
