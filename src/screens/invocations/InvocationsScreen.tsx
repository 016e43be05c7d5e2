import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import {
  getInvocationFields,
  listInvocations,
} from '../../domain/search/searchFields';
import { useOccasions } from '../../hooks/useInvocations';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import { InvocationResults } from './InvocationResults';
import { OccasionGroups } from './OccasionGroups';
import { ReminderButton } from './ReminderButton';

export function InvocationsScreen(): ReactElement {
  const query = useOccasions();
  const [searchText, setSearchText] = useState('');
  const invocations = useMemo(
    () => listInvocations(query.data ?? []),
    [query.data],
  );
  const results = useSearch(invocations, getInvocationFields, searchText);
  const isSearching = searchText.trim() !== '';
  const title = t('invocations.title');
  if (!query.data?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }
  return (
    <Screen>
      <ScreenHeader title={title} action={<ReminderButton />} />
      <View style={screenStyles.toolbar}>
        <SearchField
          label={t('invocations.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {isSearching ? (
        <InvocationResults searchText={searchText} results={results} />
      ) : (
        <OccasionGroups occasions={query.data} />
      )}
    </Screen>
  );
}
