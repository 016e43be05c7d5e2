import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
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
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        weight && styles[weight],
        style,
      ]}
    />
  );
}

const variantStyles = StyleSheet.create(textVariants);

const colorStyles = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [name, { color }]),
  ),
);

const styles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  regular: { fontFamily: fonts.regular },
  medium: { fontFamily: fonts.medium },
  semiBold: { fontFamily: fonts.semiBold },
});
