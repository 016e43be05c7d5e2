import type { ReactElement } from 'react';
import { RefreshControl } from 'react-native';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  EmptyState,
  ListSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
} from '../../components/ui';
import { useMyQuestions } from '../../hooks/useMyQuestions';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { MembersOnly } from './MembersOnly';
import { MyQuestionDetail } from './MyQuestionDetail';

function MyQuestionBody({
  userId,
  id,
}: {
  userId: string;
  id: string;
}): ReactElement {
  const query = useMyQuestions(userId);
  const pullToRefresh = usePullToRefresh(query.refetch);
  const question = query.data?.find(
    (item) => item.id === id && item.status !== 'withdrawn',
  );
  // The stored list may predate a question that was asked on another device.
  const placeholder =
    query.isFetching || query.error ? (
      <QueryPlaceholder
        query={query}
        skeleton={<ListSkeleton rowCount={2} coverSize={0} />}
      />
    ) : (
      <EmptyState
        icon="message-question-outline"
        title={t('questions.mine.missing.title')}
        message={t('questions.mine.missing.message')}
      />
    );
  return (
    <ScreenBody refreshControl={<RefreshControl {...pullToRefresh} />}>
      <SessionExpiredNotice />
      {question ? <MyQuestionDetail question={question} /> : placeholder}
    </ScreenBody>
  );
}

export function MyQuestionScreen({
  route,
}: ScreenProps<'MyQuestion'>): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={t('questions.mine.title')} />
      <MembersOnly>
        {(userId) => <MyQuestionBody userId={userId} id={route.params.id} />}
      </MembersOnly>
    </Screen>
  );
}
