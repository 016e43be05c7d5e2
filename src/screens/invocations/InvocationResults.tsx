import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { NoResults } from '../../components/NoResults';
import { ListGroupItem, ListRow, screenStyles } from '../../components/ui';
import { createTextFilter } from '../../domain/text/createTextFilter';
import type { Occasion } from '../../services/queries/referenceQueries';

interface InvocationResultsProps {
  occasions: Occasion[];
  searchText: string;
}

function createInvocationFilter(occasions: Occasion[]) {
  return createTextFilter(
    occasions.flatMap((occasion) =>
      occasion.invocations.map((invocation) => ({ occasion, invocation })),
    ),
    ({ occasion, invocation: { title, textAr, transliteration, textFr } }) => [
      occasion.title,
      title,
      textAr,
      transliteration,
      textFr,
    ],
  );
}

export function InvocationResults({
  occasions,
  searchText,
}: InvocationResultsProps): ReactElement {
  const navigation = useNavigation();
  const filter = useMemo(() => createInvocationFilter(occasions), [occasions]);
  const results = filter(searchText);
  return (
    <FlashList
      data={results}
      keyExtractor={({ invocation }) => invocation.id}
      renderItem={({ item: { occasion, invocation }, index }) => (
        <ListGroupItem
          isFirst={index === 0}
          isLast={index === results.length - 1}
        >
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
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={NoResults}
      contentContainerStyle={screenStyles.listContent}
    />
  );
}
