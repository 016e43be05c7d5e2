import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { ArabicText } from './ArabicText';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Medallion } from './Medallion';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; icon?: IconName; onPress: () => void };
  verse?: { textAr: string; source: string };
  /** Smaller, for a state inside a section or a sheet. */
  isCompact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  verse,
  isCompact = false,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={[styles.state, !isCompact && styles.spacious]}>
      <Medallion icon={icon} size={isCompact ? 84 : 108} />
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        align="center"
      >
        {title}
      </AppText>
      {message ? (
        <AppText color="textSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
      {verse && (
        <View style={styles.verse}>
          <ArabicText script="quran" color="primary" align="center">
            {verse.textAr}
          </ArabicText>
          <AppText variant="caption" color="textSecondary" align="center">
            {verse.source}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
  spacious: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: 56,
    paddingBottom: spacing.xl,
  },
  action: { alignSelf: 'stretch', marginTop: spacing.sm },
  verse: { marginTop: spacing.lg },
});
