import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { AppText, Card } from '../../components/ui';
import type { QuizQuestion } from '../../domain/quiz/quizRound';
import { t } from '../../i18n';
import { spacing } from '../../theme';

interface AnswerFeedbackProps {
  question: QuizQuestion;
  answerIndex: number;
}

export function AnswerFeedback({
  question: { options, correctIndex, explanation },
  answerIndex,
}: AnswerFeedbackProps): ReactElement {
  const verdict =
    answerIndex === correctIndex
      ? t('quiz.round.correct')
      : t('quiz.round.incorrect', { answer: options[correctIndex] ?? '' });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${verdict}. ${explanation}`);
  }, [explanation, verdict]);

  return (
    <Card tone="gold" style={styles.card}>
      <AppText weight="semiBold">{verdict}</AppText>
      <AppText color="textSecondary">{explanation}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, marginTop: spacing.xs },
});
