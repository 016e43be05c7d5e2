import type { ComponentProps, ReactElement } from 'react';
import {
  isLoadingStatus,
  isActiveStatus,
} from '../../domain/player/playbackStatus';
import { usePlayback } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { IconButton } from '../ui';

type PlayPauseButtonProps = Omit<
  ComponentProps<typeof IconButton>,
  'icon' | 'label' | 'onPress'
>;

/** Acts on the current track, whichever it is. */
export function PlayPauseButton(props: PlayPauseButtonProps): ReactElement {
  const { player } = useServices();
  const action = usePlayback(({ status }) =>
    isActiveStatus(status) ? 'pause' : 'play',
  );
  const isLoading = usePlayback(({ status }) => isLoadingStatus(status));
  return (
    <IconButton
      {...props}
      icon={action}
      isLoading={isLoading}
      label={t(`player.${action}`)}
      onPress={player.togglePlayback}
    />
  );
}
