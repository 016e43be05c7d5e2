import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Track } from '../../domain/player/track';
import { useDownloadCaption } from '../../hooks/useDownloads';
import { useIsPlayable, useTrackStatus } from '../../hooks/usePlayer';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { colors, spacing } from '../../theme';
import { AppText, Icon, ProgressBar, Touchable } from '../ui';

interface TrackRowProps {
  track: Track;
  number: number;
  /** "Audio" or "Vidéo". */
  mediaLabel: string;
  onPress: () => void;
  /** Separate controls, outside the row's button. */
  actions?: ReactNode;
}

/** A track in a list, with its state: new, in progress, playing or finished. */
export function TrackRow({
  track,
  number,
  mediaLabel,
  onPress,
  actions,
}: TrackRowProps): ReactElement {
  const { isCurrent, isPlaying } = useTrackStatus(track);
  const { state, ratio, remainingSec } = useTrackProgress(track);
  const isPlayable = useIsPlayable(track);
  const downloadCaption = useDownloadCaption(
    track.download ? [track.download] : [],
  );

  function getCaption(): string {
    if (downloadCaption) return downloadCaption;
    if (!isPlayable) return t('common.availableOnline');
    if (!track.durationSec) return track.collectionTitle;
    const duration = formatDuration(remainingSec);
    return state === 'inProgress'
      ? t('player.withRemaining', { label: mediaLabel, duration })
      : `${mediaLabel} · ${duration}`;
  }

  const caption = getCaption();
  const stateLabel = t(`player.states.${isPlaying ? 'playing' : state}`);
  const isFinished = state === 'finished';

  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${number}. ${track.title}, ${caption}, ${stateLabel}`}
        onPress={onPress}
        style={styles.content}
      >
        <View
          style={[
            styles.marker,
            isFinished && styles.finishedMarker,
            isCurrent && styles.currentMarker,
          ]}
        >
          {isCurrent ? (
            <Icon
              name={isPlaying ? 'equalizer' : 'play'}
              size={18}
              color={colors.onDark}
            />
          ) : isFinished ? (
            <Icon name="check" size={18} color={colors.primary} />
          ) : (
            <AppText
              variant="secondary"
              weight="semiBold"
              color="textSecondary"
              allowFontScaling={false}
            >
              {number}
            </AppText>
          )}
        </View>
        <View style={styles.texts}>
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
  marker: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 17,
    backgroundColor: colors.background,
  },
  finishedMarker: { backgroundColor: colors.primaryTintStrong },
  currentMarker: { backgroundColor: colors.primary },
  texts: { flex: 1 },
  progress: { marginTop: spacing.xs },
});
