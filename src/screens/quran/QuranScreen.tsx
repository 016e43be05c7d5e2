import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { QueryView } from '../../components/QueryView';
import {
  ListGroupItem,
  ListSkeleton,
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
  VirtualList,
} from '../../components/ui';
import {
  createSurahSearch,
  type SurahMatch,
} from '../../domain/quran/searchSurahs';
import { useSurahs } from '../../hooks/useQuran';
import { useSearchIndex } from '../../hooks/useSearchIndex';
import { t } from '../../i18n';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';
import { ResumeCard } from './ResumeCard';
import { SurahRow } from './SurahRow';
import { TextPackOffer } from './TextPackOffer';

function createSearch(surahs: SurahSummary[] = []) {
  return createSurahSearch(surahs);
}

export function QuranScreen(): ReactElement {
  const query = useSurahs();
  const { data: surahs } = query;
  const listRef = useRef<FlashListRef<SurahMatch<SurahSummary>>>(null);
  const [searchText, setSearchText] = useState('');
  const getSearch = useSearchIndex(surahs, createSearch);
  const matches = useMemo(
    () =>
      searchText === ''
        ? (surahs ?? []).map((surah) => ({ surah }))
        : getSearch()(searchText),
    [getSearch, searchText, surahs],
  );

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen>
      <ScreenHeader title={t('quran.title')} />
      <View style={[screenStyles.toolbar, styles.search]}>
        <SearchField
          label={t('quran.searchLabel')}
          placeholder={t('quran.search')}
          value={searchText}
          onChangeText={changeSearchText}
        />
      </View>
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={({ surah }) => String(surah.number)}
        isSearchResult={searchText !== ''}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === matches.length - 1}
          >
            <SurahRow {...item} />
          </ListGroupItem>
        )}
        ListHeaderComponent={
          surahs && searchText === '' ? (
            <View style={styles.header}>
              <ResumeCard surahs={surahs} />
              <TextPackOffer />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <QueryView
            query={query}
            skeleton={<ListSkeleton rowCount={7} coverSize={38} />}
          >
            {() => <NoResults />}
          </QueryView>
        }
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={screenStyles.listContent}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
  header: { gap: spacing.md, paddingBottom: spacing.md },
});
