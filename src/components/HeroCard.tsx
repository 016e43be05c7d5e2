import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { heroGradients, radii, spacing, type Gradient } from '../theme';
import { PatternBackground } from './ui';

interface HeroCardProps {
  children: ReactNode;
  gradient?: Gradient;
}

/** A dark patterned card that centres its content. */
export function HeroCard({
  children,
  gradient = heroGradients.day,
}: HeroCardProps): ReactElement {
  return (
    <View style={styles.hero}>
      <PatternBackground gradient={gradient} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xl,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
});
