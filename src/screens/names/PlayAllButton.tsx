import { memo, useMemo, type ReactElement } from 'react';
import { PlayButton } from '../../components/player/PlayButton';
import { t } from '../../i18n';
import type { DivineName } from '../../services/queries/divineNameQueries';
import { createNameTracks } from '../../services/tracks/nameTracks';

interface PlayAllButtonProps {
  names: DivineName[];
  playingId: string | null;
}

/** Pauses the name being played, and otherwise starts from the first. */
export const PlayAllButton = memo(function PlayAllButton({
  names,
  playingId,
}: PlayAllButtonProps): ReactElement | null {
  const tracks = useMemo(() => createNameTracks(names), [names]);
  const track = tracks.find(({ id }) => id === playingId) ?? tracks[0];
  if (!track) return null;
  return (
    <PlayButton
      track={track}
      getQueue={() => tracks}
      label={t('names.playAll')}
    />
  );
});
