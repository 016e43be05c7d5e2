import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SessionExpiredNotice } from '../../components/account/SessionExpiredNotice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { QueryView } from '../../components/QueryView';
import {
  AppText,
  Button,
  Card,
  ListSkeleton,
  VirtualList,
} from '../../components/ui';
import { MAX_OPEN_QUESTION_COUNT } from '../../domain/api/rules.generated';
import { isOpenQuestion } from '../../domain/questions/questionRules';
import { useMyQuestions, type MyQuestion } from '../../hooks/useMyQuestions';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useSession } from '../../hooks/useSession';
import { useUnreadAnswerIds } from '../../hooks/useUnreadAnswers';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { FirstQuestionPrompt } from './FirstQuestionPrompt';
import { MyQuestionByline } from './MyQuestionByline';
import { QuestionCard } from './QuestionCard';
import { useAskAction } from './useAskAction';

function MyQuestionRow({ question }: { question: MyQuestion }): ReactElement {
  const isUnread = useUnreadAnswerIds().includes(question.id);
  const navigation = useNavigation();
  const byline = <MyQuestionByline question={question} isUnread={isUnread} />;
  if (question.status === 'withdrawn') {
    return (
      <Card tone="muted" style={styles.block}>
        {byline}
        <AppText variant="secondary" color="textSecondary">
          {t('questions.mine.withdrawnText')}
        </AppText>
      </Card>
    );
  }
  return (
    <QuestionCard
      byline={byline}
      text={question.text}
      excerpt={question.rejectionReason}
      scholarTitle={question.scholarTitle}
      onPress={() => navigation.navigate('MyQuestion', { id: question.id })}
    />
  );
}

export function MyQuestionList({ userId }: { userId: string }): ReactElement {
  const query = useMyQuestions(userId);
  const isExpired = useSession().status === 'expired';
  const askAction = useAskAction();
  const questions = query.data ?? [];

  const header = (
    <View style={styles.block}>
      <SessionExpiredNotice />
      {!isExpired && query.dataUpdatedAt > 0 && <OfflineBanner query={query} />}
      {questions.length > 0 && (
        <>
          <Button {...askAction} />
          <AppText variant="secondary" color="textSecondary" align="center">
            {t('questions.mine.openCount', {
              count: questions.filter(isOpenQuestion).length,
              max: MAX_OPEN_QUESTION_COUNT,
            })}
          </AppText>
        </>
      )}
    </View>
  );

  return (
    <VirtualList
      data={questions}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <MyQuestionRow question={item} />}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryView
          query={query}
          skeleton={<ListSkeleton rowCount={3} coverSize={0} />}
        >
          {() => <FirstQuestionPrompt />}
        </QueryView>
      }
      {...usePullToRefresh(query.refetch)}
    />
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm, marginBottom: spacing.md },
});
