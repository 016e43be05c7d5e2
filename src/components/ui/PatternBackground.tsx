import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, {
  Defs,
  LinearGradient,
  Path,
  Pattern,
  Rect,
  Stop,
} from 'react-native-svg';
import { colors, type Gradient } from '../../theme';
import { createTilePath } from './starGeometry';

interface PatternBackgroundProps {
  gradient: Gradient;
  tileSize?: number;
  patternOpacity?: number;
}

/** Fills its parent with a gradient and the star pattern. The parent clips it. */
export const PatternBackground = memo(function PatternBackground({
  gradient: [startColor, endColor],
  tileSize = 48,
  patternOpacity = 0.08,
}: PatternBackgroundProps): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View aria-hidden style={styles.background}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={`${id}g`} x1="0" y1="0" x2="0.45" y2="1">
            <Stop offset="0" stopColor={startColor} />
            <Stop offset="1" stopColor={endColor} />
          </LinearGradient>
          <Pattern
            id={`${id}p`}
            width={tileSize}
            height={tileSize}
            patternUnits="userSpaceOnUse"
          >
            <Path
              d={createTilePath(tileSize)}
              fill="none"
              stroke={colors.goldOnDark}
              strokeOpacity={patternOpacity}
            />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id}g)`} />
        <Rect width="100%" height="100%" fill={`url(#${id}p)`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
