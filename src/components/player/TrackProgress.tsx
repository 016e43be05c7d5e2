import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Track } from '../../domain/player/track';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { spacing } from '../../theme';
import { AppText, ProgressBar } from '../ui';

/** The remaining time and a bar, once `track` is started and until it is finished. */
export function TrackProgress({
  track,
}: {
  track: Track;
}): ReactElement | null {
  const { state, ratio, remainingSec } = useTrackProgress(track);
  if (state !== 'inProgress') return null;
  return (
    <View style={styles.progress}>
      <AppText variant="secondary" color="textSecondary">
        {t('player.remaining', { duration: formatDuration(remainingSec) })}
      </AppText>
      <ProgressBar label={t('player.progress')} ratio={ratio} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: spacing.xs } });
