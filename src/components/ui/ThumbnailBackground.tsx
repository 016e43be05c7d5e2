import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { createStarPath, createTilePath } from './starGeometry';

const TILE_OFFSETS = [0, 24, 48];
const VIEW_BOX_SIZE = 72;

const PATTERN_PATH = TILE_OFFSETS.flatMap((top) =>
  TILE_OFFSETS.map((left) => createTilePath(24, left, top)),
).join('');
const STAR_PATH = createStarPath(36, 36, 25);

interface ThumbnailBackgroundProps {
  size: number;
  starColor: string;
}

/** The pattern and the star of a small square cover, in three views: a list shows many at once. */
export const ThumbnailBackground = memo(function ThumbnailBackground({
  size,
  starColor,
}: ThumbnailBackgroundProps): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}
      style={StyleSheet.absoluteFill}
    >
      <Path
        d={PATTERN_PATH}
        fill="none"
        stroke={colors.goldOnDark}
        strokeOpacity={0.14}
      />
      <Path d={STAR_PATH} fill={starColor} stroke={colors.gold} />
    </Svg>
  );
});
