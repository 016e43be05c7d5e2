import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../domain/player/track';
import { useServices } from '../../hooks/useServices';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { Chip } from '../ui';

/** Marks `track` as finished, or as new again. */
export function FinishedChip({ track }: { track: Track }): ReactElement {
  const { t } = useTranslation();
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
