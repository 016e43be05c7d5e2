import type { ReactElement } from 'react';
import { QueryView } from '../../components/QueryView';
import {
  AppText,
  Button,
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { usePublicAnswer } from '../../hooks/usePublicAnswers';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import type { PublicAnswer } from '../../services/queries/questionQueries';
import { AnswerCard } from './AnswerCard';
import { QuestionByline } from './QuestionByline';
import { QuestionText } from './QuestionText';
import { useAskAction } from './useAskAction';

function AnswerDetail({ answer }: { answer: PublicAnswer }): ReactElement {
  return (
    <>
      <QuestionByline topic={answer.topic} date={answer.answeredAt} />
      <QuestionText text={answer.text} />
      <AnswerCard {...answer} />
      <AppText variant="secondary" color="textSecondary" align="center">
        {t('questions.answer.disclaimer')}
      </AppText>
      <Button {...useAskAction()} variant="tonal" />
    </>
  );
}

export function PublicAnswerScreen({
  navigation,
  route,
}: ScreenProps<'PublicAnswer'>): ReactElement {
  const query = usePublicAnswer(route.params.id);
  return (
    <Screen>
      <ScreenHeader title={t('questions.answer.title')} />
      <ScreenBody>
        {query.isUnavailable ? (
          <EmptyState
            icon="archive-outline"
            title={t('questions.answer.unavailable.title')}
            action={{
              label: t('questions.answer.unavailable.action'),
              onPress: () => navigation.popTo('Questions'),
            }}
          />
        ) : (
          <QueryView
            query={query}
            skeleton={<ListSkeleton rowCount={2} coverSize={0} />}
          >
            {(answer) => <AnswerDetail answer={answer} />}
          </QueryView>
        )}
      </ScreenBody>
    </Screen>
  );
}
