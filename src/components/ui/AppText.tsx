import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  fonts,
  textVariants,
  type ColorName,
  type TextVariant,
} from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: 'regular' | 'medium' | 'semiBold';
  align?: 'left' | 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
