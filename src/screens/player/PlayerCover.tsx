import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { ArtworkCover } from '../../components/player/ArtworkCover';
import type { Artwork } from '../../domain/player/track';
import { radii, shadows, spacing } from '../../theme';

const MIN_SIZE = 96;
const CLOSE_DISTANCE = 60;

interface PlayerCoverProps {
  artwork: Artwork;
  onSwipeDown: () => void;
}

/** The largest square that the controls leave room for. */
export function PlayerCover({
  artwork,
  onSwipeDown,
}: PlayerCoverProps): ReactElement {
  const [size, setSize] = useState(0);
  const maxHeight = useWindowDimensions().width - spacing.xxl;
  const swipeDown = usePanGesture({
    runOnJS: true,
    activeOffsetY: spacing.md,
    failOffsetY: -spacing.sm,
    onDeactivate({ translationY }) {
      if (translationY > CLOSE_DISTANCE) onSwipeDown();
    },
  });
  return (
    <GestureDetector gesture={swipeDown}>
      <View
        onLayout={({ nativeEvent: { layout } }) =>
          setSize(Math.floor(Math.min(layout.width, layout.height)))
        }
        style={[styles.area, { maxHeight }]}
      >
        {size > 0 && (
          <View style={styles.cover}>
            <ArtworkCover
              artwork={artwork}
              height={size}
              radius={radii.sheet}
            />
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    flexGrow: 1,
    minHeight: MIN_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: spacing.lg,
    marginVertical: spacing.xs,
  },
  // Absolute, so that the cover's size does not hold the area open when the controls grow.
  cover: {
    position: 'absolute',
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
});
