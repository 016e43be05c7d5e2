import { useEffect, useState, type ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  advanceRound,
  answerQuestion,
  createQuizRound,
  getScore,
  isFullyAnswered,
} from '../../domain/quiz/quizRound';
import { useSaveQuizAttempt } from '../../hooks/useQuizAttempts';
import { useQuizThemes } from '../../hooks/useQuizThemes';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { QuizTheme } from '../../services/queries/quizQueries';
import { QuestionStep } from './QuestionStep';
import { ResultStep } from './ResultStep';

function ThemeRound({ theme }: { theme: QuizTheme }): ReactElement {
  const saveAttempt = useSaveQuizAttempt();
  const [round, setRound] = useState(() => createQuizRound(theme.questions));
  const finalScore = isFullyAnswered(round) ? getScore(round) : undefined;
  const question = round.questions[round.questionIndex];
  const title = t('quiz.round.title', { theme: theme.title });

  // Saved at the last answer, so that leaving before the result loses nothing.
  useEffect(() => {
    if (finalScore === undefined) return;
    saveAttempt({ theme: theme.id, score: finalScore });
  }, [finalScore, saveAttempt, theme.id]);

  return question ? (
    <QuestionStep
      title={title}
      round={round}
      question={question}
      onAnswer={(optionIndex) =>
        setRound((current) => answerQuestion(current, optionIndex))
      }
      onNext={() => setRound(advanceRound)}
    />
  ) : (
    <ResultStep
      title={title}
      round={round}
      onReplay={() => setRound(createQuizRound(theme.questions))}
    />
  );
}

export function QuizRoundScreen({
  route,
}: ScreenProps<'QuizRound'>): ReactElement {
  const query = useQuizThemes();
  const theme = query.data?.find(({ id }) => id === route.params.themeId);
  return theme ? (
    <ThemeRound theme={theme} />
  ) : (
    <ContentPlaceholder
      title={t('quiz.title')}
      query={query}
      reason="removed"
    />
  );
}
