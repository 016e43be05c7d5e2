import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { BookmarkButton } from '../../components/BookmarkButton';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import {
  AppText,
  PatternBackground,
  Screen,
  ScreenHeader,
} from '../../components/ui';
import { isBookmarkable } from '../../domain/player/track';
import { usePlayback } from '../../hooks/usePlayer';
import type { ScreenProps } from '../../navigation/types';
import { playerGradients, radii, shadows, spacing } from '../../theme';
import { PlayerActions } from './PlayerActions';
import { PlayerStatus } from './PlayerStatus';
import { SeekBar } from './SeekBar';
import { TransportControls } from './TransportControls';

/** The height that the header, the titles and the controls need around the cover. */
const CONTROLS_HEIGHT = 470;
const MIN_COVER_SIZE = 120;
const CLOSE_DISTANCE = 60;

export function PlayerScreen({
  navigation,
}: ScreenProps<'Player'>): ReactElement {
  const { t } = useTranslation();
  const track = usePlayback((state) => state.track);
  const { width, height } = useWindowDimensions();
  const coverSize = Math.max(
    MIN_COVER_SIZE,
    Math.min(width - 2 * spacing.xxl, height - CONTROLS_HEIGHT),
  );
  const swipeDown = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.md,
    failOffsetY: -spacing.sm,
    onDeactivate({ translationY }) {
      if (translationY > CLOSE_DISTANCE) navigation.goBack();
    },
  });

  useEffect(() => {
    if (!track && navigation.canGoBack()) navigation.goBack();
  }, [track, navigation]);

  const background = (
    <PatternBackground
      gradient={playerGradients[track?.artwork.tint ?? 'green']}
      patternOpacity={0.05}
    />
  );
  if (!track) return <Screen background={background}>{null}</Screen>;

  return (
    <Screen hasDarkTop background={background}>
      <ScreenHeader
        variant="onDark"
        backIcon="chevron-down"
        title={track.collectionTitle}
        subtitle={track.ordinal && t('player.ordinal', track.ordinal)}
        action={
          isBookmarkable(track) && (
            <BookmarkButton
              targetType={track.kind}
              targetId={track.id}
              variant="onDark"
            />
          )
        }
      />
      <ScrollView contentContainerStyle={styles.content}>
        <GestureDetector gesture={swipeDown}>
          <View style={styles.cover}>
            <ArtworkCover
              artwork={track.artwork}
              height={coverSize}
              radius={radii.sheet}
            />
          </View>
        </GestureDetector>
        <View style={styles.details}>
          <View>
            <AppText role="heading" variant="title" color="onDark">
              {track.title}
            </AppText>
            {track.author ? (
              <AppText color="onDarkSecondary">{track.author}</AppText>
            ) : null}
          </View>
          <PlayerStatus />
          <SeekBar />
        </View>
        <TransportControls />
        <PlayerActions track={track} />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  cover: {
    alignSelf: 'center',
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  details: { gap: spacing.xs, paddingHorizontal: spacing.lg },
});
