import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText, ArabicText } from './ui';

interface WordSummaryProps {
  title: string;
  subtitle: string;
  textAr: string;
}

/** Two lines of Latin text, with the Arabic word on their right. */
export function WordSummary({
  title,
  subtitle,
  textAr,
}: WordSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <View style={styles.texts}>
        <AppText variant="reading" weight="medium">
          {title}
        </AppText>
        <AppText variant="secondary" color="goldText">
          {subtitle}
        </AppText>
      </View>
      <ArabicText size={26} color="primary" style={styles.arabic}>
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
