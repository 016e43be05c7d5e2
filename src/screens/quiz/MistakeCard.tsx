import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Card, Notice } from '../../components/ui';
import type { QuizMistake } from '../../domain/quiz/quizRound';
import { t } from '../../i18n';
import { spacing } from '../../theme';

export function MistakeCard({
  question: { prompt, options, correctIndex, explanation },
  answerIndex,
}: QuizMistake): ReactElement {
  return (
    <Card style={styles.card}>
      <AppText weight="semiBold">{prompt}</AppText>
      <Notice
        tone="error"
        icon="close-circle"
        message={t('quiz.result.yourAnswer', {
          answer: options[answerIndex] ?? '',
        })}
      />
      <Notice
        icon="check-circle"
        message={t('quiz.result.correctAnswer', {
          answer: options[correctIndex] ?? '',
        })}
      />
      <AppText color="textSecondary">{explanation}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } });
