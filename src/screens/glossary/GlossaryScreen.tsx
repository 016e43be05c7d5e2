import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from '../../components/NoResults';
import { ContentPlaceholder } from '../../components/reference/ContentPlaceholder';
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
  searchGlossary,
  type GlossaryEntry,
} from '../../domain/glossary/glossaryIndex';
import { useGlossaryIndex } from '../../hooks/useGlossary';
import { GlossaryList } from './GlossaryList';

function GlossarySearch({
  entries,
}: {
  entries: GlossaryEntry[];
}): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [initial, setInitial] = useState<string>();
  const initials = useMemo(() => listInitials(entries), [entries]);
  const isSearching = query.trim() !== '';
  const rows = useMemo(
    () =>
      isSearching
        ? searchGlossary(entries, query)
        : groupByInitial(entries, initial ? [initial] : initials),
    [query, entries, initial, initials, isSearching],
  );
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
              value={initial}
              onChange={setInitial}
              options={[
                { value: undefined, label: t('common.all') },
                ...initials.map((value) => ({ value, label: value })),
              ]}
            />
          )}
        </>
      }
      data={rows}
      List={GlossaryList}
      emptyState={
        <ScreenBody>
          <NoResults />
        </ScreenBody>
      }
    />
  );
}

export function GlossaryScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useGlossaryIndex();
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
      <GlossarySearch entries={query.data} />
    </Screen>
  );
}
