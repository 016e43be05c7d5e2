import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge, ListRow } from '../../components/ui';
import {
  getScoreLevel,
  QUESTIONS_PER_ROUND,
} from '../../domain/quiz/quizRound';
import type { QuizAttempt } from '../../hooks/useQuizAttempts';
import { useQuizThemes } from '../../hooks/useQuizThemes';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { t } from '../../i18n';

const LEVEL_TONES = {
  perfect: 'green',
  high: 'green',
  medium: 'gold',
  low: 'clay',
} as const;

export function AttemptRow({
  attempt: { theme: themeId, score, takenAt },
}: {
  attempt: QuizAttempt;
}): ReactElement {
  const themes = useQuizThemes().data;
  const theme = themes?.find(({ id }) => id === themeId);
  const fallbackTitle = t(themes ? 'quiz.history.removedTheme' : 'quiz.title');
  const dateLabel = useRelativeDate(takenAt);
  return (
    <ListRow
      icon={theme?.icon ?? 'lightbulb-on-outline'}
      title={theme?.title ?? fallbackTitle}
      subtitle={dateLabel}
      accessory={
        <View>
          <Badge
            label={t('quiz.score', { score, total: QUESTIONS_PER_ROUND })}
            tone={LEVEL_TONES[getScoreLevel(score)]}
          />
        </View>
      }
    />
  );
}
