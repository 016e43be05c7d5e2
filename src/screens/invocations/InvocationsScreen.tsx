import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { createTextFilter } from '../../domain/text/createTextFilter';
import { useOccasions } from '../../hooks/useInvocations';
import { t } from '../../i18n';
import type { Occasion } from '../../services/queries/invocationQueries';
import { InvocationResults } from './InvocationResults';
import { OccasionGroups } from './OccasionGroups';

function createInvocationFilter(occasions: Occasion[] = []) {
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

export function InvocationsScreen(): ReactElement {
  const query = useOccasions();
  const [searchText, setSearchText] = useState('');
  const filterInvocations = useMemo(
    () => createInvocationFilter(query.data),
    [query.data],
  );
  const isSearching = searchText.trim() !== '';
  const title = t('invocations.title');
  if (!query.data?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} />
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('invocations.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {isSearching ? (
        <InvocationResults
          searchText={searchText}
          results={filterInvocations(searchText)}
        />
      ) : (
        <OccasionGroups occasions={query.data} />
      )}
    </Screen>
  );
}
