import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, screenStyles } from '../../components/ui';
import type { OccasionProgress } from '../../domain/invocations/invocationProgress';
import { getDeviceDate } from '../../domain/time/getDeviceDate';
import { useClockValue } from '../../hooks/useClockValue';
import { t } from '../../i18n';
import type { Occasion } from '../../services/queries/invocationQueries';
import { spacing } from '../../theme';
import { InvocationCard } from './InvocationCard';
import { useInvocationCounter } from './useInvocationCounter';

function getSessionLabel({
  doneCount,
  totalCount,
  isFinished,
}: OccasionProgress): string {
  if (isFinished) return t('invocations.session.finishedToday');
  return doneCount === 0
    ? t('invocations.session.start')
    : t('invocations.session.resume', { doneCount, totalCount });
}

interface InvocationListProps {
  occasion: Occasion;
  /** The invocation that is at the top when the list opens. */
  initialId: string | undefined;
}

export function InvocationList({
  occasion,
  initialId,
}: InvocationListProps): ReactElement {
  const navigation = useNavigation();
  const { counts, progress, increment, resetInvocation } = useInvocationCounter(
    occasion,
    useClockValue(getDeviceDate),
  );
  const initialIndex = occasion.invocations.findIndex(
    ({ id }) => id === initialId,
  );
  return (
    <FlashList
      data={occasion.invocations}
      keyExtractor={({ id }) => id}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      ListHeaderComponent={
        progress.totalCount > 1 ? (
          <Button
            variant={progress.isFinished ? 'tonal' : 'primary'}
            icon={progress.isFinished ? 'check-circle' : 'gesture-tap'}
            label={getSessionLabel(progress)}
            onPress={() =>
              navigation.navigate('InvocationSession', { id: occasion.id })
            }
            style={styles.sessionButton}
          />
        ) : null
      }
      renderItem={({ item }) => (
        <InvocationCard
          occasion={occasion}
          invocation={item}
          count={counts[item.id] ?? 0}
          onIncrement={() => increment(item.id)}
          onReset={() => resetInvocation(item.id)}
        />
      )}
      contentContainerStyle={screenStyles.listContent}
    />
  );
}

const styles = StyleSheet.create({
  sessionButton: { marginBottom: spacing.md },
});
