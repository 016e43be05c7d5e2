import type { ReactElement } from 'react';
import type { Track } from '../../domain/player/track';
import { useServices } from '../../hooks/useServices';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { Chip } from '../ui';

/** Marks `track` as finished, or as new again. */
export function FinishedChip({ track }: { track: Track }): ReactElement {
  const { player } = useServices();
  const isFinished = useTrackProgress(track).state === 'finished';
  return (
    <Chip
      icon={isFinished ? 'check-circle' : 'circle-outline'}
      label={t('player.finished')}
      isSelected={isFinished}
      onPress={() => player.setFinished(track, !isFinished)}
    />
  );
}
