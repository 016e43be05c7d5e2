import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  Icon,
  PatternBackground,
  Star,
  type IconName,
} from '../../components/ui';
import { colors, heroGradients, spacing } from '../../theme';

export interface MomentRowProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** A dark background for the great nights and days. Without it, the row is gold. */
  gradient?: keyof typeof heroGradients;
  onPress: () => void;
}

export function MomentRow({
  icon,
  title,
  subtitle,
  gradient,
  onPress,
}: MomentRowProps): ReactElement {
  const accent = gradient ? 'goldOnDark' : 'goldText';
  return (
    <Card
      tone="gold"
      isPadded={false}
      onPress={onPress}
      style={gradient && styles.darkCard}
    >
      {gradient && <PatternBackground gradient={heroGradients[gradient]} />}
      <View style={styles.row}>
        <Star
          size={44}
          fill={gradient ? heroGradients[gradient][1] : colors.surface}
          stroke={colors.gold}
        >
          <Icon name={icon} size={20} color={colors[accent]} />
        </Star>
        <View style={styles.texts}>
          <AppText variant="label" color={gradient ? 'onDark' : 'text'}>
            {title}
          </AppText>
          <AppText variant="secondary" color={accent}>
            {subtitle}
          </AppText>
        </View>
        <Icon name="chevron-right" color={colors[accent]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  darkCard: { borderWidth: 0, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
    paddingHorizontal: spacing.md,
  },
  texts: { flex: 1 },
});
