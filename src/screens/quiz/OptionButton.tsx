import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../components/ui';
import { t } from '../../i18n';
import { colors, radii, shadows, spacing } from '../../theme';

type OptionState = 'open' | 'correct' | 'incorrect' | 'unchosen';

const VERDICTS = {
  correct: {
    color: 'primary',
    fill: 'primaryTint',
    icon: 'check-circle',
    labelKey: 'quiz.round.correctOption',
  },
  incorrect: {
    color: 'error',
    fill: 'errorTint',
    icon: 'close-circle',
    labelKey: 'quiz.round.incorrectOption',
  },
} as const;

export function getOptionState(
  optionIndex: number,
  correctIndex: number,
  answerIndex: number | undefined,
): OptionState {
  if (answerIndex === undefined) return 'open';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === answerIndex ? 'incorrect' : 'unchosen';
}

interface OptionButtonProps {
  option: string;
  state: OptionState;
  onPress: () => void;
}

export function OptionButton({
  option,
  state,
  onPress,
}: OptionButtonProps): ReactElement {
  const verdict =
    state === 'correct' || state === 'incorrect' ? VERDICTS[state] : undefined;
  return (
    <Touchable
      aria-label={verdict ? t(verdict.labelKey, { option }) : option}
      disabled={state !== 'open'}
      onPress={onPress}
      style={[
        styles.option,
        verdict && {
          borderColor: colors[verdict.color],
          backgroundColor: colors[verdict.fill],
          // A shadow thickens the border without moving the options below.
          boxShadow: `0 0 0 1px ${colors[verdict.color]}`,
        },
      ]}
    >
      <AppText
        variant="reading"
        weight="medium"
        color={verdict?.color}
        style={styles.text}
      >
        {option}
      </AppText>
      {verdict && (
        <Icon name={verdict.icon} size={24} color={colors[verdict.color]} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  text: { flex: 1 },
});
