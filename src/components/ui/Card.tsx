import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, shadows, spacing } from '../../theme';
import { Touchable } from './Touchable';

const TONES = StyleSheet.create({
  surface: { backgroundColor: colors.surface, borderColor: colors.border },
  muted: { backgroundColor: colors.surfaceMuted, borderColor: colors.border },
  gold: { backgroundColor: colors.goldTint, borderColor: colors.goldBorder },
  primary: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primaryTintStrong,
  },
});

interface CardProps {
  children: ReactNode;
  tone?: keyof typeof TONES;
  isPadded?: boolean;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?: () => void;
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  tone = 'surface',
  isPadded = true,
  onPress,
  label,
  style,
}: CardProps): ReactElement {
  const cardStyle = [
    styles.card,
    TONES[tone],
    isPadded && styles.padded,
    style,
  ];
  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg },
});
