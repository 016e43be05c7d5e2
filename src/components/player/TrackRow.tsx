import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Track } from '../../domain/player/track';
import { useDownloadCaption } from '../../hooks/useDownloads';
import { useIsPlayable, useTrackStatus } from '../../hooks/usePlayer';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { spacing } from '../../theme';
import { AppText, ProgressBar, Touchable } from '../ui';
import { TrackMarker } from './TrackMarker';

interface TrackRowProps {
  track: Track;
  number?: number;
  /** What precedes the duration: "Audio", "Vidéo" or the track's series. */
  captionLabel: string;
  isNew?: boolean;
  onPress: () => void;
  /** Separate controls, outside the row's button. */
  actions?: ReactNode;
}

/** A track in a list, with its state: new, in progress, playing or finished. */
export function TrackRow({
  track,
  number,
  captionLabel,
  isNew = false,
  onPress,
  actions,
}: TrackRowProps): ReactElement {
  const { isPlaying, isLoading } = useTrackStatus(track);
  const { state, ratio, remainingSec } = useTrackProgress(track);
  const isPlayable = useIsPlayable(track);
  const downloadCaption = useDownloadCaption(
    track.download ? [track.download] : [],
  );

  function getCaption(): string {
    if (isLoading) return t('common.loading');
    if (downloadCaption) return downloadCaption;
    if (!isPlayable) return t('common.availableOnline');
    if (!track.durationSec) return track.collectionTitle;
    const duration = formatDuration(remainingSec);
    return state === 'inProgress'
      ? t('player.withRemaining', { label: captionLabel, duration })
      : `${captionLabel} · ${duration}`;
  }

  const caption = getCaption();
  const stateLabel = t(`player.states.${isPlaying ? 'playing' : state}`);
  const title = number ? `${number}. ${track.title}` : track.title;

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${title}, ${caption}, ${isNew ? t('player.new') : stateLabel}`}
        onPress={onPress}
        style={styles.content}
      >
        <TrackMarker
          track={track}
          number={number}
          isFinished={state === 'finished'}
        />
        <View style={styles.texts}>
          {isNew && (
            <AppText variant="caption" weight="semiBold" color="goldText">
              {t('player.new')}
            </AppText>
          )}
          <AppText
            variant="label"
            color={isPlayable ? 'text' : 'textSecondary'}
            numberOfLines={2}
          >
            {track.title}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {caption}
          </AppText>
          {state === 'inProgress' && (
            <View aria-hidden style={styles.progress}>
              <ProgressBar label={t('player.progress')} ratio={ratio} />
            </View>
          )}
        </View>
      </Touchable>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  texts: { flex: 1 },
  progress: { marginTop: spacing.xs },
});
