import { useNavigation } from '@react-navigation/native';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { useIsPlayable, useTrackStatus } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import {
  createLessonTrack,
  createSeriesQueue,
} from '../../services/tracks/lessonTracks';

/** Plays audio in place, or opens the full player if it already plays. A video opens its screen. */
export function usePlayEpisode({ series, episode }: SeriesEpisode): () => void {
  const { player } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const { id, mediaType } = episode;
  const isPlayable = useIsPlayable(createLessonTrack(series, episode));
  const { isPlaying } = useTrackStatus({ kind: 'lesson', id });

  return () => {
    if (isPlaying) {
      navigation.navigate('Player');
    } else if (!isPlayable) {
      showToast(t('player.problems.unavailable'));
    } else if (mediaType === 'video') {
      navigation.navigate('LessonEpisode', {
        seriesId: series.id,
        id,
        shouldAutoplay: true,
      });
    } else {
      const tracks = createSeriesQueue(series);
      const startIndex = tracks.findIndex((track) => track.id === id);
      player.playQueue(tracks, { startIndex });
    }
  };
}
