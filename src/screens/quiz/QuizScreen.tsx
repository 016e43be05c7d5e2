import type { ReactElement } from 'react';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import { getTintByIndex } from '../../components/getTintByIndex';
import { TileGrid, TopicTile } from '../../components/TopicTile';
import {
  IconButton,
  ListGroup,
  Screen,
  ScreenBody,
  ScreenHeader,
  SectionHeader,
} from '../../components/ui';
import { getBestScore, QUESTIONS_PER_ROUND } from '../../domain/quiz/quizRound';
import { useQuizAttempts } from '../../hooks/useQuizAttempts';
import { useQuizThemes } from '../../hooks/useQuizThemes';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { AttemptRow } from './AttemptRow';

const LATEST_ATTEMPT_COUNT = 3;

export function QuizScreen({ navigation }: ScreenProps<'Quiz'>): ReactElement {
  const query = useQuizThemes();
  const attempts = useQuizAttempts();
  const title = t('quiz.title');
  if (!query.data?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }

  function formatBestScore(themeId: string): string | undefined {
    const score = getBestScore(attempts, themeId);
    return score === undefined
      ? undefined
      : t('quiz.bestScore', { score, total: QUESTIONS_PER_ROUND });
  }

  function openHistory(): void {
    navigation.navigate('QuizHistory');
  }

  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={t('quiz.subtitle')}
        action={
          <IconButton
            icon="history"
            label={t('quiz.history.title')}
            onPress={openHistory}
          />
        }
      />
      <ScreenBody>
        <SectionHeader title={t('quiz.themes')} />
        <TileGrid>
          {query.data.map((theme, index) => (
            <TopicTile
              key={theme.id}
              title={theme.title}
              subtitle={theme.description}
              badge={formatBestScore(theme.id)}
              icon={theme.icon}
              tint={getTintByIndex(index)}
              onPress={() =>
                navigation.navigate('QuizRound', { themeId: theme.id })
              }
            />
          ))}
        </TileGrid>
        {attempts.length > 0 && (
          <>
            <SectionHeader
              title={t('quiz.history.latest')}
              action={{ label: t('common.seeAll'), onPress: openHistory }}
            />
            <ListGroup>
              {attempts.slice(0, LATEST_ATTEMPT_COUNT).map((attempt) => (
                <AttemptRow key={attempt.id} attempt={attempt} />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenBody>
    </Screen>
  );
}
