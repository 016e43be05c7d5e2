import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { createTextFilter } from '../../domain/text/createTextFilter';
import { useOccasions } from '../../hooks/useInvocations';
import { useSearchIndex } from '../../hooks/useSearchIndex';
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
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const getFilter = useSearchIndex(query.data, createInvocationFilter);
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
          onFocus={() => setHasBeenFocused(true)}
        />
      </View>
      {/* Hidden rather than unmounted, which would slow the first and the last keystroke. */}
      <View style={isSearching ? styles.hidden : screenStyles.fill}>
        <OccasionGroups occasions={query.data} />
      </View>
      {/* Mounted while the keyboard opens, so that the first letter only updates its rows. */}
      {(hasBeenFocused || isSearching) && (
        <View style={isSearching ? screenStyles.fill : styles.hidden}>
          <InvocationResults
            searchText={searchText}
            results={getFilter()(searchText)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
