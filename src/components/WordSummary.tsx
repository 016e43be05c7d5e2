import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText, ArabicText, useIsLargeText } from './ui';

interface WordSummaryProps {
  title: string;
  subtitle: string;
  textAr: string;
}

/** Two lines of Latin text, with the Arabic word on their right, or under them with large text. */
export function WordSummary({
  title,
  subtitle,
  textAr,
}: WordSummaryProps): ReactElement {
  const isInline = !useIsLargeText();
  return (
    <View style={isInline && styles.summary}>
      <View style={isInline && styles.texts}>
        <AppText variant="reading" weight="medium">
          {title}
        </AppText>
        <AppText variant="secondary" color="goldText">
          {subtitle}
        </AppText>
      </View>
      <ArabicText size={26} color="primary" style={isInline && styles.arabic}>
        {textAr}
      </ArabicText>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  arabic: { maxWidth: '55%' },
});
