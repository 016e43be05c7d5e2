import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { memo, useLayoutEffect, useRef, type ReactElement } from 'react';
import { NoResults } from '../../components/NoResults';
import {
  ListGroupItem,
  ListRow,
  screenStyles,
  VirtualList,
  type GroupPosition,
} from '../../components/ui';
import type {
  Invocation,
  Occasion,
} from '../../services/queries/referenceQueries';

interface InvocationResult {
  occasion: Occasion;
  invocation: Invocation;
}

const ResultRow = memo(function ResultRow({
  occasion,
  invocation,
  ...position
}: InvocationResult & GroupPosition): ReactElement {
  const navigation = useNavigation();
  return (
    <ListGroupItem {...position}>
      <ListRow
        icon={occasion.icon}
        title={invocation.title}
        subtitle={occasion.title}
        onPress={() =>
          navigation.navigate('Occasion', {
            id: occasion.id,
            invocationId: invocation.id,
          })
        }
      />
    </ListGroupItem>
  );
});

export const InvocationResults = memo(function InvocationResults({
  results,
}: {
  results: InvocationResult[];
}): ReactElement {
  const listRef = useRef<FlashListRef<InvocationResult>>(null);
  useLayoutEffect(() => listRef.current?.scrollToTop(), [results]);
  return (
    <VirtualList
      ref={listRef}
      isSearchResult
      data={results}
      keyExtractor={({ invocation }) => invocation.id}
      renderItem={({ item, index }) => (
        <ResultRow
          {...item}
          isFirst={index === 0}
          isLast={index === results.length - 1}
        />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={NoResults}
      contentContainerStyle={screenStyles.listContent}
    />
  );
});
