import { useMemo, type ReactElement } from 'react';
import { PlayButton } from '../../components/player/PlayButton';
import { getCurrentTrack } from '../../domain/player/queue';
import { isSameTrack, isSingleClip } from '../../domain/player/track';
import { useQueue } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import type { DivineName } from '../../services/queries/divineNameQueries';
import { createNameTracks } from '../../services/tracks/nameTracks';

/** Pauses and resumes the list of names, or starts it from the first. */
export function PlayAllButton({
  names,
}: {
  names: DivineName[];
}): ReactElement | null {
  const tracks = useMemo(() => createNameTracks(names), [names]);
  const queue = useQueue();
  const currentTrack = isSingleClip(queue.tracks)
    ? undefined
    : tracks.find((track) => isSameTrack(getCurrentTrack(queue), track));
  const track = currentTrack ?? tracks[0];
  if (!track) return null;
  return (
    <PlayButton
      track={track}
      getQueue={() => tracks}
      label={t(currentTrack ? 'player.resume' : 'names.playAll')}
    />
  );
}
