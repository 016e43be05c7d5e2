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

interface EpisodePlayback {
  /** Plays the episode's sound, then the rest of its series. */
  listen: () => void;
  /** Opens a video that can be watched, and otherwise listens. Opens the full player if it already plays. */
  play: () => void;
}

export function usePlayEpisode({
  series,
  episode,
}: SeriesEpisode): EpisodePlayback {
  const { player } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const track = createLessonTrack(series, episode);
  const canListen = useIsPlayable(track);
  const canWatch =
    useIsPlayable(track, 'video') && track.videoUrl !== undefined;
  const { isCurrent, isPlaying } = useTrackStatus(track);

  function listen(): void {
    if (!canListen) return showToast(t('player.problems.unavailable'));
    const startIndex = series.episodes.findIndex(({ id }) => id === episode.id);
    player.playQueue(createSeriesQueue(series), { startIndex });
  }

  function play(): void {
    if (isPlaying) return navigation.navigate('Player');
    if (!canWatch || isCurrent) return listen();
    navigation.navigate('LessonEpisode', {
      seriesId: series.id,
      id: episode.id,
      shouldAutoplay: true,
    });
  }

  return { listen, play };
}
