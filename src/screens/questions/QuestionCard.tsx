import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card } from '../../components/ui';
import { spacing } from '../../theme';
import { ScholarSignature } from './ScholarSignature';

interface QuestionCardProps {
  byline: ReactNode;
  text: string;
  excerpt?: string | null;
  scholarTitle: string | null;
  onPress: () => void;
}

/** A row of either list. */
export function QuestionCard({
  byline,
  text,
  excerpt,
  scholarTitle,
  onPress,
}: QuestionCardProps): ReactElement {
  return (
    <Card onPress={onPress} style={styles.card}>
      {byline}
      <AppText variant="label" weight="semiBold" numberOfLines={3}>
        {text.replace(/\s*\n\s*/g, ' ')}
      </AppText>
      {excerpt ? (
        <AppText variant="secondary" color="textSecondary" numberOfLines={2}>
          {excerpt}
        </AppText>
      ) : null}
      {scholarTitle ? <ScholarSignature title={scholarTitle} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md },
});
