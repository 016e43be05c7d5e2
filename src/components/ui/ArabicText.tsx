import type { ReactElement } from 'react';
import { Text, useWindowDimensions, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../../theme';

interface ArabicTextProps extends TextProps {
  size?: number;
  /** `quran` is required for Uthmani text, whose marks the other font lacks. */
  script?: 'arabic' | 'quran';
  color?: ColorName;
  align?: 'center' | 'right';
}

const LINE_HEIGHT_RATIOS = { arabic: 1.9, quran: 2.3 };

/** In em. Stacked marks reach outside the line box, and a phone clips text at its view's bounds. */
const PADDING_RATIOS = { arabic: 0.2, quran: 0.4 };

const MAX_FONT_SCALE = 1.5;

export function ArabicText({
  size = 24,
  script = 'arabic',
  color = 'text',
  align = 'right',
  style,
  ...props
}: ArabicTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scale =
    props.allowFontScaling === false ? 1 : Math.min(fontScale, MAX_FONT_SCALE);
  const padding = Math.ceil(size * scale * PADDING_RATIOS[script]);
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[
        {
          fontFamily: fonts[script],
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIOS[script]),
          padding,
          // The text stays aligned with its neighbours.
          marginHorizontal: -padding,
          color: colors[color],
          textAlign: align,
          writingDirection: 'rtl',
        },
        style,
      ]}
    />
  );
}
