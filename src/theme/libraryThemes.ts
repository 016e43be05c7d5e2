import { DefaultTheme, type Theme } from '@react-navigation/native';
import {
  configureFonts,
  // Paper's Babel plugin has no mapping for `MD3LightTheme`, and would bundle the whole library.
  DefaultTheme as MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors } from './colors';
import { fonts } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3LightTheme,
  fonts: configureFonts({
    config: { fontFamily: fonts.regular, fontWeight: '400', letterSpacing: 0 },
  }),
  colors: {
    ...MD3LightTheme.colors,
    primary: colors.primary,
    primaryContainer: colors.primaryTintStrong,
    onPrimaryContainer: colors.text,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: colors.surfaceMuted,
    onSurface: colors.text,
    onSurfaceVariant: colors.textSecondary,
    onSurfaceDisabled: colors.textSecondary,
    inverseSurface: colors.darkSurface,
    inverseOnSurface: colors.onDark,
    outline: colors.borderStrong,
    error: colors.error,
  },
};

export const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.primary,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
  },
};
