import { memo, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { getProgressRatio } from '../../domain/player/playbackRules';
import { isProblemStatus } from '../../domain/player/playbackStatus';
import {
  getNumberedTitle,
  isSingleClip,
  isSpeech,
  type Track,
} from '../../domain/player/track';
import { usePlayback, useQueue } from '../../hooks/usePlayer';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import { formatDuration } from '../../i18n/formatQuantity';
import { ANIMATION_DURATION_MS, colors, radii, spacing } from '../../theme';
import {
  AppText,
  IconButton,
  ProgressBar,
  Touchable,
  useReducedMotion,
} from '../ui';
import { ArtworkCover } from './ArtworkCover';
import { PlayPauseButton } from './PlayPauseButton';

const OPEN_DISTANCE = 24;
const DISMISS_DISTANCE = 96;

/** Docked above the tabs while there is a current track. */
export const MiniPlayer = memo(function MiniPlayer({
  onOpen,
}: {
  onOpen: () => void;
}): ReactElement | null {
  const track = usePlayback((state) => state.track);
  const { tracks } = useQueue();
  if (!track || isSingleClip(tracks)) return null;
  return <MiniPlayerBar track={track} onOpen={onOpen} />;
});

function MiniPlayerBar({
  track,
  onOpen,
}: {
  track: Track;
  onOpen: () => void;
}): ReactElement {
  const { player } = useServices();
  const { width } = useWindowDimensions();
  const duration = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;
  const [translateX] = useState(() => new Animated.Value(0));
  const title = getNumberedTitle(track);

  function slideTo(toValue: number, onDone?: () => void): void {
    Animated.timing(translateX, {
      toValue,
      duration,
      useNativeDriver: true,
    }).start(onDone);
  }

  const swipe = usePanGesture({
    testID: 'mini-player-swipe',
    runOnJS: true,
    onUpdate: ({ translationX }) => translateX.setValue(translationX),
    onDeactivate({ translationX, translationY }) {
      if (Math.abs(translationX) > DISMISS_DISTANCE) {
        slideTo(Math.sign(translationX) * width, player.dismiss);
        return;
      }
      slideTo(0);
      if (translationY < -OPEN_DISTANCE) onOpen();
    },
  });

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View
        role="region"
        aria-label={t('player.miniPlayer')}
        style={[styles.bar, { transform: [{ translateX }] }]}
      >
        <View style={styles.row}>
          <Touchable
            accessibilityHint={t('player.open')}
            onPress={onOpen}
            style={styles.summary}
          >
            <ArtworkCover
              artwork={track.artwork}
              height={40}
              radius={radii.badge}
            />
            <View style={styles.texts}>
              <AppText
                variant="secondary"
                weight="semiBold"
                color="onDark"
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {title}
              </AppText>
              <MiniPlayerCaption track={track} />
            </View>
          </Touchable>
          <PlayPauseButton variant="plain" color="onDark" iconSize={28} />
          <IconButton
            icon="close"
            variant="plain"
            color="onDarkSecondary"
            label={t('player.dismiss')}
            onPress={player.dismiss}
          />
        </View>
        <MiniPlayerProgress />
      </Animated.View>
    </GestureDetector>
  );
}

function MiniPlayerCaption({ track }: { track: Track }): ReactElement {
  const hasProblem = usePlayback(({ status }) => isProblemStatus(status));
  const caption = usePlayback(({ status, positionSec, durationSec }) => {
    if (isProblemStatus(status)) return t(`player.status.${status}`);
    if (status === 'buffering' && isSpeech(track)) return t('common.loading');
    if (!isSpeech(track)) return track.collectionTitle;
    return t('player.withRemaining', {
      label: track.collectionTitle,
      duration: formatDuration(Math.max(0, durationSec - positionSec)),
    });
  });
  return (
    <AppText
      variant="caption"
      color={hasProblem ? 'goldOnDark' : 'onDarkSecondary'}
      numberOfLines={1}
      ellipsizeMode="middle"
      maxFontSizeMultiplier={1.3}
    >
      {caption}
    </AppText>
  );
}

function MiniPlayerProgress(): ReactElement {
  const ratio = usePlayback(({ positionSec, durationSec }) =>
    getProgressRatio(positionSec, durationSec),
  );
  return (
    <ProgressBar
      label={t('player.progress')}
      ratio={ratio}
      color="gold"
      trackColor="transparent"
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    marginHorizontal: spacing.sm,
    marginVertical: 6,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.darkSurface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: spacing.sm,
    paddingVertical: spacing.xs,
  },
  texts: { flex: 1 },
});
