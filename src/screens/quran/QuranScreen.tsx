import { useMemo, useState, type ReactElement } from 'react';
import { QueryPlaceholder } from '../../components/QueryView';
import {
  ListSkeleton,
  Screen,
  ScreenBody,
  SearchHeader,
} from '../../components/ui';
import { createSurahSearch } from '../../domain/quran/searchSurahs';
import { useSurahs } from '../../hooks/useQuran';
import { t } from '../../i18n';
import { QuranIndex } from './QuranIndex';

export function QuranScreen(): ReactElement {
  const query = useSurahs();
  const { data: surahs } = query;
  const [searchText, setSearchText] = useState('');
  const searchSurahs = useMemo(() => createSurahSearch(surahs ?? []), [surahs]);

  return (
    <Screen>
      <SearchHeader
        title={t('quran.title')}
        searchLabel={t('quran.searchLabel')}
        searchText={searchText}
        onSearchTextChange={setSearchText}
      />
      {surahs ? (
        <QuranIndex
          surahs={surahs}
          searchText={searchText}
          matches={searchText === '' ? null : searchSurahs(searchText)}
        />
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
