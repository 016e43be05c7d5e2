import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from '../../components/NoResults';
import { ContentPlaceholder } from '../../components/reference/ContentPlaceholder';
import {
  Screen,
  ScreenBody,
  ScreenHeader,
  SearchField,
  SearchResults,
} from '../../components/ui';
import {
  listGlossaryRows,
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
  const rows = useMemo(
    () => listGlossaryRows(entries, query),
    [entries, query],
  );
  return (
    <SearchResults
      controls={
        <SearchField
          label={t('glossary.search')}
          value={query}
          onChangeText={setQuery}
        />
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
