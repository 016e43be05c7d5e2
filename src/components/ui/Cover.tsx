import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import { colors, radii, tints, type TintName } from '../../theme';
import { ArabicText } from './ArabicText';
import { Icon, type IconName } from './Icon';
import { PatternBackground } from './PatternBackground';
import { Star } from './Star';

interface CoverProps {
  tint: TintName;
  height: number;
  /** Defaults to `height`. */
  width?: DimensionValue;
  radius?: number;
  icon?: IconName;
  arabicWord?: string;
  /** A decorative image, drawn over the cover. */
  children?: ReactNode;
}

/** Generated artwork for anything that has no image. */
export function Cover({
  tint,
  height,
  width = height,
  radius = radii.cover,
  icon,
  arabicWord,
  children,
}: CoverProps): ReactElement {
  const { gradient } = tints[tint];
  const starSize = Math.round(height * 0.72);
  const symbol = arabicWord ? (
    <ArabicText
      size={starSize * Math.min(0.26, 1.5 / arabicWord.length)}
      color="goldOnDark"
      align="center"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ maxWidth: height }}
    >
      {arabicWord}
    </ArabicText>
  ) : (
    icon && <Icon name={icon} size={starSize * 0.4} color={colors.goldOnDark} />
  );
  return (
    <View
      aria-hidden
      style={[
        styles.cover,
        { width, height, borderRadius: radius, backgroundColor: gradient[0] },
      ]}
    >
      <PatternBackground
        gradient={gradient}
        tileSize={Math.min(64, Math.round(height / 3))}
        patternOpacity={0.14}
      />
      <Star size={starSize} fill={gradient[1]} stroke={colors.gold}>
        {symbol}
      </Star>

      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
