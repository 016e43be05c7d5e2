import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Icon } from '../../components/ui';
import type { MyQuestion } from '../../hooks/useMyQuestions';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';

const STEPS = ['sent', 'reviewed', 'answered'] as const;

const MARKERS = {
  done: { name: 'check-circle', color: colors.primary },
  current: { name: 'clock-outline', color: colors.goldText },
  upcoming: { name: 'circle-outline', color: colors.borderStrong },
} as const;

function getCurrentIndex({ status, outboxStatus }: MyQuestion): number {
  if (outboxStatus) return 0;
  return status === 'pending' ? 1 : 2;
}

function getStepState(index: number, currentIndex: number) {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'done' : 'upcoming';
}

/** The steps of an open question. */
export function QuestionProgress({
  question,
}: {
  question: MyQuestion;
}): ReactElement {
  return (
    <Card>
      {STEPS.map((step, index) => {
        const state = getStepState(index, getCurrentIndex(question));
        const title = t(`questions.progress.${step}.title`);
        const isLast = index === STEPS.length - 1;
        return (
          <View key={step} style={styles.step}>
            <View style={styles.rail}>
              <Icon size={22} {...MARKERS[state]} />
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.texts, !isLast && styles.spaced]}>
              <AppText
                variant="label"
                color={state === 'upcoming' ? 'textSecondary' : 'text'}
              >
                {title}
              </AppText>
              {state === 'current' && (
                <AppText variant="secondary" color="textSecondary">
                  {t(`questions.progress.${step}.hint`)}
                </AppText>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  line: {
    flex: 1,
    width: 2,
    marginVertical: 2,
    backgroundColor: colors.border,
  },
  texts: { flex: 1 },
  spaced: { paddingBottom: spacing.lg },
});
