import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { NoResults } from '../../components/NoResults';
import {
  ListGroupItem,
  ListRow,
  VirtualList,
  type GroupPosition,
} from '../../components/ui';
import type { OccasionInvocation } from '../../domain/search/searchFields';

const ResultRow = memo(function ResultRow({
  occasion,
  invocation,
  ...position
}: OccasionInvocation & GroupPosition): ReactElement {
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

export function InvocationResults({
  searchText,
  results,
}: {
  searchText: string;
  results: OccasionInvocation[];
}): ReactElement {
  return (
    <VirtualList
      data={results}
      scrollResetKey={searchText}
      keyExtractor={({ invocation }) => invocation.id}
      renderItem={({ item, index }) => (
        <ResultRow
          {...item}
          isFirst={index === 0}
          isLast={index === results.length - 1}
        />
      )}
      ListEmptyComponent={NoResults}
    />
  );
}
