import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AutocompleteInput } from 'react-native-autocomplete-input';
import { NoResults } from '../../components/NoResults';
import { ContentPlaceholder } from '../../components/reference/ContentPlaceholder';
import {
  Screen,
  ScreenBody,
  ScreenHeader,
  screenStyles,
  SearchField,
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
  const hasRows = rows.length > 0;
  return (
    <>
      <AutocompleteInput
        data={rows}
        renderTextInput={() => (
          <SearchField
            label={t('glossary.search')}
            value={query}
            onChangeText={setQuery}
          />
        )}
        renderResultList={GlossaryList}
        hideResults={!hasRows}
        containerStyle={hasRows ? screenStyles.fill : styles.inputOnly}
        inputContainerStyle={[screenStyles.toolbar, styles.input]}
        listContainerStyle={screenStyles.fill}
      />
      {!hasRows && (
        <ScreenBody>
          <NoResults />
        </ScreenBody>
      )}
    </>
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

const styles = StyleSheet.create({
  // The library gives its container `flex: 1` on Android.
  inputOnly: { flex: 0, flexBasis: 'auto' },
  input: { borderWidth: 0 },
});
