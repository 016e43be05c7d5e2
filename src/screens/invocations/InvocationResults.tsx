import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { ListGroupItem, ListRow, screenStyles } from '../../components/ui';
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
}: InvocationResult): ReactElement {
  const navigation = useNavigation();
  return (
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
  );
});

/** A `FlatList` keeps the rows that still match a keystroke; `FlashList` would measure them all again. */
export function InvocationResults({
  results,
}: {
  results: InvocationResult[];
}): ReactElement {
  return (
    <FlatList
      windowSize={2}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={8}
      data={results}
      keyExtractor={({ invocation }) => invocation.id}
      renderItem={({ item, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === results.length - 1}
        >
          <ResultRow {...item} />
        </ListGroupItem>
      )}
      ListEmptyComponent={NoResults}
      contentContainerStyle={screenStyles.listContent}
    />
  );
}
