import { useMemo, useState, type ReactElement } from 'react';
import { NoResults } from '../../components/NoResults';
import { ContentPlaceholder } from '../../components/ContentPlaceholder';
import {
  FilterChips,
  Screen,
  ScreenBody,
  ScreenHeader,
  SearchField,
  SearchResults,
} from '../../components/ui';
import {
  groupByInitial,
  listInitials,
  sortTerms,
  type GlossaryTerm,
} from '../../domain/glossary/glossaryIndex';
import { getTermFields } from '../../domain/search/searchFields';
import { useGlossary } from '../../hooks/useGlossary';
import { useSearch } from '../../hooks/useSearch';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { GlossaryList } from './GlossaryList';

function GlossarySearch({
  terms,
  initialText = '',
}: {
  terms: GlossaryTerm[];
  initialText?: string;
}): ReactElement {
  const [query, setQuery] = useState(initialText);
  const [initial, setInitial] = useState<string>();
  const foundTerms = useSearch(terms, getTermFields, query);
  const entries = useMemo(() => sortTerms(terms), [terms]);
  const initials = useMemo(() => listInitials(entries), [entries]);
  const isSearching = query.trim() !== '';
  const rows = isSearching
    ? foundTerms
    : groupByInitial(entries, initial ? [initial] : initials);
  return (
    <SearchResults
      controls={
        <>
          <SearchField
            label={t('glossary.search')}
            value={query}
            onChangeText={setQuery}
          />
          {!isSearching && (
            <FilterChips
              label={t('glossary.index')}
              options={[
                { value: undefined, label: t('common.all') },
                ...initials.map((value) => ({ value, label: value })),
              ]}
              value={initial}
              onChange={setInitial}
            />
          )}
        </>
      }
      data={rows}
      List={GlossaryList}
      listProps={{ extraData: `${initial} ${query}` }}
      emptyState={
        <ScreenBody>
          <NoResults />
        </ScreenBody>
      }
    />
  );
}

export function GlossaryScreen({
  route,
}: ScreenProps<'Glossary'>): ReactElement {
  const query = useGlossary();
  const title = t('glossary.title');
  if (!query.data?.length) {
    return <ContentPlaceholder title={title} query={query} reason="empty" />;
  }
  return (
    <Screen>
      <ScreenHeader
        title={title}
        subtitle={t('glossary.count', { count: query.data.length })}
      />
      <GlossarySearch
        terms={query.data}
        initialText={route.params?.searchText}
      />
    </Screen>
  );
}
