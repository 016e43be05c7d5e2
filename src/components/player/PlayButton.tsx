import type { ReactElement } from 'react';
import { isSameTrack, type Track } from '../../domain/player/track';
import { useIsPlayable, useTrackStatus } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { t } from '../../i18n';
import { Button, IconButton, type IconName } from '../ui';

interface PlayButtonProps {
  track: Track;
  /** The queue that holds `track`. A function, so that a long list does not build one per row. */
  getQueue?: () => Track[];
  variant?: 'primary' | 'plain' | 'surface' | 'onDark' | 'gold';
  size?: number;
  icon?: IconName;
  /** Makes it a full-width button with this text. */
  label?: string;
  /** Replaces the default, which plays the queue from `track`. */
  onPlay?: () => void;
}

/** Plays or pauses `track`, or says that it needs a connection. */
export function PlayButton({
  track,
  getQueue = () => [track],
  variant = 'primary',
  size,
  icon: playIcon = 'play',
  label,
  onPlay,
}: PlayButtonProps): ReactElement {
  const { player } = useServices();
  const showToast = useToast();
  const { isPlaying, isLoading } = useTrackStatus(track);
  const isPlayable = useIsPlayable(track);

  function play(): void {
    const tracks = getQueue();
    const startIndex = tracks.findIndex((item) => isSameTrack(item, track));
    player.playQueue(tracks, { startIndex });
  }

  const actions = {
    play: {
      icon: playIcon,
      text: label ?? t('player.play'),
      onPress: onPlay ?? play,
    },
    pause: { icon: 'pause', text: t('player.pause'), onPress: player.pause },
    explain: {
      icon: 'cloud-off-outline',
      text: t('common.availableOnline'),
      onPress: () => showToast(t('player.problems.unavailable')),
    },
  } as const;
  const isOnlineOnly = !isPlaying && !isPlayable;
  const { icon, text, onPress } =
    actions[isOnlineOnly ? 'explain' : isPlaying ? 'pause' : 'play'];
  const isSubtle = variant === 'plain' || variant === 'surface';
  const isTonal = isSubtle || (isOnlineOnly && variant !== 'onDark');

  return label ? (
    <Button
      icon={icon}
      label={text}
      variant={isTonal ? 'tonal' : variant}
      isLoading={isLoading}
      onPress={onPress}
    />
  ) : (
    <IconButton
      icon={icon}
      label={t('player.actionWithTitle', { action: text, title: track.title })}
      variant={isOnlineOnly && variant === 'primary' ? 'plain' : variant}
      color={isSubtle && !isOnlineOnly ? 'primary' : undefined}
      size={size}
      isLoading={isLoading}
      onPress={onPress}
    />
  );
}
