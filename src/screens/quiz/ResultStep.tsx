import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { RestartButtons } from '../../components/RestartButtons';
import {
  AppText,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
  Star,
} from '../../components/ui';
import {
  getScore,
  getScoreLevel,
  listMistakes,
  type QuizRound,
} from '../../domain/quiz/quizRound';
import { t } from '../../i18n';
import { colors, spacing } from '../../theme';
import { MistakeCard } from './MistakeCard';
import { RoundProgress } from './RoundProgress';

interface ResultStepProps {
  title: string;
  round: QuizRound;
  onReplay: () => void;
}

export function ResultStep({
  title,
  round,
  onReplay,
}: ResultStepProps): ReactElement {
  const score = getScore(round);
  const mistakes = listMistakes(round);
  return (
    <Screen
      footer={
        <RestartButtons
          restartLabel={t('quiz.result.replay')}
          onRestart={onReplay}
        />
      }
    >
      <ScreenHeader title={title} subtitle={t('quiz.result.subtitle')} />
      <RoundProgress round={round} />
      <ScreenBody contentContainerStyle={styles.body}>
        <HeroCard>
          <Star size={156} fill={colors.darkSurface} stroke={colors.gold}>
            <AppText
              variant="display"
              color="goldOnDark"
              maxFontSizeMultiplier={1.2}
            >
              {t('quiz.score', { score, total: round.questions.length })}
            </AppText>
          </Star>
          <AppText
            role="heading"
            variant="title"
            color="onDark"
            align="center"
            style={styles.level}
          >
            {t(`quiz.result.levels.${getScoreLevel(score)}`)}
          </AppText>
          <AppText variant="secondary" color="onDarkSecondary" align="center">
            {t('quiz.result.saved')}
          </AppText>
        </HeroCard>
        {mistakes.length > 0 && (
          <SectionHeader
            title={t('quiz.result.mistakes', { count: mistakes.length })}
          />
        )}
        {mistakes.map((mistake) => (
          <MistakeCard key={mistake.question.id} {...mistake} />
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingTop: spacing.md },
  level: { marginTop: spacing.sm },
});
