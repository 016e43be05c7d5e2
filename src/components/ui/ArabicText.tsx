import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '../../theme';

interface ArabicTextProps extends TextProps {
  size?: number;
  /** `quran` is required for Uthmani text, whose marks the other font lacks. */
  script?: 'arabic' | 'quran';
  color?: ColorName;
  align?: 'center' | 'right';
}

const LINE_HEIGHT_RATIOS = { arabic: 1.9, quran: 2.3 };

export function ArabicText({
  size = 24,
  script = 'arabic',
  color = 'text',
  align = 'right',
  style,
  ...props
}: ArabicTextProps): ReactElement {
  return (
    <Text
      accessibilityLanguage="ar"
      maxFontSizeMultiplier={1.5}
      {...props}
      style={[
        {
          fontFamily: fonts[script],
          fontSize: size,
          lineHeight: Math.round(size * LINE_HEIGHT_RATIOS[script]),
          color: colors[color],
          textAlign: align,
          writingDirection: 'rtl',
        },
        style,
      ]}
    />
  );
}
