import type { ReactElement } from 'react';
import { PlayButton } from '../../components/player/PlayButton';
import type { SeriesEpisode } from '../../hooks/useLessons';
import { createLessonTrack } from '../../services/tracks/lessonTracks';
import { usePlayEpisode } from './usePlayEpisode';

export function EpisodePlayButton({
  series,
  episode,
  label,
}: SeriesEpisode & { label?: string }): ReactElement {
  return (
    <PlayButton
      track={createLessonTrack(series, episode)}
      label={label}
      onPlay={usePlayEpisode({ series, episode }).play}
    />
  );
}
