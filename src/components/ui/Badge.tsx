import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tints } from '../../theme';
import { AppText } from './AppText';

const TONES = {
  ...tints,
  onGold: { light: colors.goldBorder, dark: tints.gold.dark },
  neutral: { light: colors.border, dark: colors.textSecondary },
  error: { light: colors.errorTint, dark: colors.error },
};

export type BadgeTone = keyof typeof TONES;

interface BadgeProps {
  label: string;
  tone?: BadgeTone;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: TONES[tone].light }]}>
      <AppText
        variant="caption"
        weight="medium"
        style={{ color: TONES[tone].dark }}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radii.badge,
  },
});
