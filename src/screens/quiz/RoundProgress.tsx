import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QuizRound } from '../../domain/quiz/quizRound';
import { t } from '../../i18n';
import { colors, radii, spacing } from '../../theme';

function getSegmentColor(round: QuizRound, index: number): string {
  const answerIndex = round.answers[index];
  if (answerIndex === undefined) {
    return index === round.questionIndex ? colors.gold : colors.border;
  }
  const isCorrect = answerIndex === round.questions[index]?.correctIndex;
  return isCorrect ? colors.primary : colors.error;
}

export function RoundProgress({ round }: { round: QuizRound }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('quiz.round.progress')}
      aria-valuemin={0}
      aria-valuemax={round.questions.length}
      aria-valuenow={round.answers.length}
      style={styles.bar}
    >
      {round.questions.map(({ id }, index) => (
        <View
          key={id}
          style={[
            styles.segment,
            { backgroundColor: getSegmentColor(round, index) },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
