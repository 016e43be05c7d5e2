import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { Card } from '../../components/ui';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import { spacing } from '../../theme';
import { ScholarSignature } from './ScholarSignature';

interface AnswerCardProps {
  answer: string;
  scholarTitle: string;
  answeredAt: string;
}

export function AnswerCard({
  answer,
  scholarTitle,
  answeredAt,
}: AnswerCardProps): ReactElement {
  const date = formatDate(new Date(answeredAt));
  return (
    <Card style={styles.card}>
      <ScholarSignature
        title={scholarTitle}
        caption={t('questions.answer.date', { date })}
      />
      <MarkdownText text={answer} />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The last paragraph has a margin of its own.
  card: { gap: spacing.md, paddingBottom: spacing.xs },
});
