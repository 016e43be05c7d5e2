import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  IconButton,
  Screen,
  ScreenHeader,
  screenStyles,
  useAnnouncement,
  useReducedMotion,
} from '../../components/ui';
import {
  findPendingInvocation,
  isInvocationDone,
  type InvocationCounts,
} from '../../domain/invocations/invocationProgress';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import { useServices } from '../../hooks/useServices';
import { t } from '../../i18n';
import type { Occasion } from '../../services/queries/invocationQueries';
import { DisplaySheet } from './DisplaySheet';
import { SessionControls } from './SessionControls';
import { SessionIndexSheet } from './SessionIndexSheet';
import { SessionPage } from './SessionPage';
import { SessionProgress } from './SessionProgress';
import type { InvocationCounter } from './useInvocationCounter';

interface SessionPagerProps {
  occasion: Occasion;
  counter: InvocationCounter;
}

export function SessionPager({
  occasion,
  counter: { counts, increment, resetInvocation },
}: SessionPagerProps): ReactElement {
  const { Pager } = useServices().adapters;
  const isMotionReduced = useReducedMotion();
  useKeepAwake();
  const { invocations } = occasion;
  const firstPending = findPendingInvocation(invocations, counts);
  const [selectedId, setSelectedId] = useState(firstPending?.id);
  const [visibleSheet, setVisibleSheet] = useState<'index' | 'display'>();
  // A refresh may remove the selected invocation.
  const current =
    invocations.find(({ id }) => id === selectedId) ?? firstPending;
  const currentIndex = invocations.findIndex(({ id }) => id === current?.id);
  const position = t('invocations.session.position', {
    number: currentIndex + 1,
    total: invocations.length,
  });
  useAnnouncement(`${position}, ${current?.title}`);

  function selectPending(nextCounts: InvocationCounts): void {
    setSelectedId(
      findPendingInvocation(invocations, nextCounts, currentIndex)?.id,
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={occasion.title}
        subtitle={position}
        backIcon="close"
        action={
          <IconButton
            icon="format-list-bulleted"
            label={t('invocations.session.index')}
            onPress={() => setVisibleSheet('index')}
          />
        }
      />
      <SessionProgress
        doneFlags={invocations.map((item) => isInvocationDone(item, counts))}
        currentIndex={currentIndex}
      />
      <Pager
        pageIndex={currentIndex}
        isAnimated={!isMotionReduced}
        onPageChange={(index) => setSelectedId(invocations[index]?.id)}
      >
        {invocations.map((invocation, index) => (
          <View
            key={invocation.id}
            aria-hidden={index !== currentIndex}
            style={screenStyles.fill}
          >
            {/* Only the pages that a swipe can reveal are mounted. */}
            {Math.abs(index - currentIndex) <= 1 && (
              <SessionPage
                invocation={invocation}
                isCounted={Boolean(counts[invocation.id])}
                onReset={() => resetInvocation(invocation.id)}
                onOpenDisplay={() => setVisibleSheet('display')}
              />
            )}
          </View>
        ))}
      </Pager>
      {current && (
        <SessionControls
          occasion={occasion}
          invocation={current}
          count={counts[current.id] ?? 0}
          onCount={() =>
            selectPending(
              isInvocationDone(current, counts)
                ? counts
                : increment(current.id),
            )
          }
        />
      )}
      <SessionIndexSheet
        invocations={invocations}
        counts={counts}
        onSelect={setSelectedId}
        isVisible={visibleSheet === 'index'}
        onClose={() => setVisibleSheet(undefined)}
      />
      <DisplaySheet
        isVisible={visibleSheet === 'display'}
        onClose={() => setVisibleSheet(undefined)}
      />
    </Screen>
  );
}
