import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PlayButton } from '../../components/player/PlayButton';
import { VideoPlayer } from '../../components/player/VideoPlayer';
import { AppText, screenStyles } from '../../components/ui';
import type { Track } from '../../domain/player/track';
import { useIsPlayable } from '../../hooks/usePlayer';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { colors, radii, spacing } from '../../theme';

export function NewsRecording({ track }: { track: Track }): ReactElement {
  const isPlayable = useIsPlayable(track);
  if (track.videoUrl) {
    return (
      <View style={styles.video}>
        <VideoPlayer track={track} />
      </View>
    );
  }
  return (
    <View style={styles.audio}>
      <PlayButton track={track} />
      <View style={screenStyles.fill}>
        <AppText variant="label">{t('news.listen')}</AppText>
        <AppText variant="secondary" color="textSecondary">
          {isPlayable
            ? formatDuration(track.durationSec ?? 0)
            : t('common.availableOnline')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  video: { borderRadius: radii.cover, overflow: 'hidden' },
  audio: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.background,
  },
});
