import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  EmptyState,
  ListGroupItem,
  Notice,
  Screen,
  ScreenHeader,
  screenStyles,
  VirtualList,
} from '../../components/ui';
import { useQuizAttempts } from '../../hooks/useQuizAttempts';
import { useRecordSyncOnFocus } from '../../hooks/useRecordSyncOnFocus';
import { useSession } from '../../hooks/useSession';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { AttemptRow } from './AttemptRow';

export function QuizHistoryScreen({
  navigation,
}: ScreenProps<'QuizHistory'>): ReactElement {
  useRecordSyncOnFocus();
  const attempts = useQuizAttempts();
  const { user } = useSession();
  const count = attempts.length;
  return (
    <Screen>
      <ScreenHeader
        title={t('quiz.history.title')}
        subtitle={count > 0 ? t('quiz.history.count', { count }) : undefined}
      />
      {!user && (
        <View style={screenStyles.toolbar}>
          <Notice
            icon="account-outline"
            message={t('quiz.history.visitor')}
            action={{
              label: t('quiz.history.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            }}
          />
        </View>
      )}
      <VirtualList
        data={attempts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === count - 1}>
            <AttemptRow attempt={item} />
          </ListGroupItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="trophy-outline"
            title={t('quiz.history.emptyTitle')}
            message={t('quiz.history.emptyMessage')}
            action={{
              label: t('quiz.history.start'),
              onPress: () => navigation.popTo('Quiz'),
            }}
          />
        }
      />
    </Screen>
  );
}
