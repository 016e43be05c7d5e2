import { useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { QueryView } from '../../components/QueryView';
import {
  ListGroupItem,
  ListSkeleton,
  Screen,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import {
  createSurahSearch,
  type SurahMatch,
} from '../../domain/quran/searchSurahs';
import { useSurahs } from '../../hooks/useQuran';
import type { SurahSummary } from '../../services/queries/quranQueries';
import { spacing } from '../../theme';
import { ResumeCard } from './ResumeCard';
import { SurahRow } from './SurahRow';
import { TextPackOffer } from './TextPackOffer';

export function QuranScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useSurahs();
  const { data: surahs } = query;
  const listRef = useRef<FlatList<SurahMatch<SurahSummary>>>(null);
  const [searchText, setSearchText] = useState('');
  const searchSurahs = useMemo(() => createSurahSearch(surahs ?? []), [surahs]);
  const matches = useMemo(
    () => searchSurahs(searchText),
    [searchSurahs, searchText],
  );

  function changeSearchText(text: string): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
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
      <FlatList
        ref={listRef}
        data={matches}
        // A keystroke then updates the rows in view instead of mounting new ones.
        keyExtractor={(_, index) => String(index)}
        windowSize={3}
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
