import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PlaybackStatus } from '../../domain/player/playbackStatus';
import type { Track } from '../../domain/player/track';
import { useIsPlayable } from '../../hooks/usePlayer';
import { useTrackProgress } from '../../hooks/useTrackProgress';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';
import { CoverImage } from '../CoverImage';
import { AppText, Cover, Icon, ProgressBar, Touchable } from '../ui';
import { PROBLEM_ICONS } from './problemIcons';

export const VIDEO_ASPECT_RATIO = 16 / 9;

interface VideoPosterProps {
  track: Track;
  /** Null while `track` is not the current video. */
  status: PlaybackStatus | null;
  onPress: () => void;
}

export function VideoPoster({
  track,
  status,
  onPress,
}: VideoPosterProps): ReactElement {
  const { width } = useWindowDimensions();
  const { state, ratio } = useTrackProgress(track);
  const availability = useIsPlayable(track, 'video') ? null : 'unavailable';
  const problem =
    status === 'waiting' || status === 'failed' ? status : availability;
  const action = t(problem ? `player.status.${problem}` : 'player.watch');
  const icon = problem ? PROBLEM_ICONS[problem] : 'play';

  return (
    <View style={StyleSheet.absoluteFill}>
      <Touchable
        aria-label={t('player.actionWithTitle', { action, title: track.title })}
        disabled={problem === 'waiting' || problem === 'unavailable'}
        onPress={onPress}
        style={styles.button}
      >
        <Cover
          tint={track.artwork.tint}
          icon={icon}
          width="100%"
          height={width / VIDEO_ASPECT_RATIO}
          radius={0}
        >
          {track.posterUrl ? (
            <>
              <CoverImage path={track.posterUrl} />
              <View style={styles.badge}>
                <Icon name={icon} size={34} color={colors.goldOnDark} />
              </View>
            </>
          ) : null}
        </Cover>
        {problem && (
          <View style={styles.problem}>
            <AppText variant="secondary" weight="medium" color="onDark">
              {action}
            </AppText>
          </View>
        )}
      </Touchable>
      {state === 'inProgress' && (
        <View style={styles.progress}>
          <ProgressBar
            label={t('player.progress')}
            ratio={ratio}
            color="gold"
            trackColor="onDarkOverlay"
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center' },
  badge: {
    position: 'absolute',
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  problem: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.darkSurface,
  },
  progress: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
