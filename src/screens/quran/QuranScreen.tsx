import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  ListSkeleton,
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
  SearchField,
} from '../../components/ui';
import { createSurahSearch } from '../../domain/quran/searchSurahs';
import { useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { SurahList } from './SurahList';

export function QuranScreen(): ReactElement {
  const query = useSurahs();
  const { data: surahs } = query;
  const [searchText, setSearchText] = useState('');
  const searchSurahs = useMemo(() => createSurahSearch(surahs ?? []), [surahs]);
  const allMatches = useMemo(
    () => (surahs ?? []).map((surah) => ({ surah })),
    [surahs],
  );
  const matches = searchText === '' ? allMatches : searchSurahs(searchText);

  return (
    <Screen>
      <ScreenHeader title={t('quran.title')} />
      <View style={[screenStyles.toolbar, styles.search]}>
        <SearchField
          label={t('quran.searchLabel')}
          placeholder={t('quran.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      {surahs ? (
        <SurahList surahs={surahs} matches={matches} searchText={searchText} />
      ) : (
        <ScreenBody>
          <QueryPlaceholder
            query={query}
            skeleton={<ListSkeleton rowCount={7} coverSize={38} />}
          />
        </ScreenBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.sm },
});
