import { useIsFetching } from '@tanstack/react-query';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  EmptyState,
  ListGroupItem,
  ListSkeleton,
  SectionHeader,
  VirtualList,
  type GroupPosition,
} from '../../components/ui';
import {
  searchEverything,
  type SearchableContent,
  type SearchGroup,
  type SearchResult,
} from '../../domain/search/searchEverything';
import { parseSearchQuery } from '../../domain/search/searchQuery';
import { t } from '../../i18n';
import { spacing } from '../../theme';
import { describeResult } from './describeResult';
import { ResultRow } from './ResultRow';
import { VerseSearchOffer } from './VerseSearchOffer';

const PREVIEW_RESULT_COUNT = 3;

type Row = { group: SearchGroup } | ({ result: SearchResult } & GroupPosition);

function listGroupRows(group: SearchGroup, resultCount: number): Row[] {
  const results = group.results.slice(0, resultCount);
  return [
    { group },
    ...results.map((result, index) => ({
      result,
      isFirst: index === 0,
      isLast: index === results.length - 1,
    })),
  ];
}

/** At a first launch, the content may still be arriving. */
function EmptyResults(): ReactElement {
  const isLoading =
    useIsFetching({ predicate: ({ state }) => state.data === undefined }) > 0;
  if (isLoading) return <ListSkeleton coverSize={0} />;
  return (
    <EmptyState
      icon="magnify"
      title={t('search.noResults.title')}
      message={t('search.noResults.message')}
    />
  );
}

interface ResultListProps {
  content: SearchableContent;
  searchText: string;
}

/** The first results of each group, or all those of the group that the user opened. */
export const ResultList = memo(function ResultList({
  content,
  searchText,
}: ResultListProps): ReactElement {
  const [selection, setSelection] = useState<{
    name: SearchGroup['name'];
    searchText: string;
  }>();
  const query = useMemo(() => parseSearchQuery(searchText), [searchText]);
  const groups = useMemo(
    () => searchEverything(content, searchText),
    [content, searchText],
  );
  const openGroup = groups.find(
    ({ name }) =>
      name === selection?.name && searchText === selection.searchText,
  );
  const rows = openGroup
    ? listGroupRows(openGroup, Infinity)
    : groups.flatMap((group) => listGroupRows(group, PREVIEW_RESULT_COUNT));

  function renderHeader({ name, results }: SearchGroup): ReactElement {
    const title = t(`search.groups.${name}`);
    if (openGroup) {
      return (
        <SectionHeader
          title={t('search.groupCount', { title, count: results.length })}
          action={{
            label: t('search.allGroups'),
            onPress: () => setSelection(undefined),
          }}
        />
      );
    }
    const openAction = {
      label: t('common.seeAll'),
      onPress: () => setSelection({ name, searchText }),
    };
    return (
      <SectionHeader
        title={title}
        action={results.length > PREVIEW_RESULT_COUNT ? openAction : undefined}
      />
    );
  }

  return (
    <VirtualList
      data={rows}
      scrollResetKey={`${openGroup?.name} ${searchText}`}
      keyExtractor={(row) =>
        'group' in row ? row.group.name : describeResult(row.result).key
      }
      getItemType={(row) => ('group' in row ? 'header' : 'result')}
      keyboardDismissMode="on-drag"
      renderItem={({ item: row }) =>
        'group' in row ? (
          <View style={styles.header}>{renderHeader(row.group)}</View>
        ) : (
          <ListGroupItem isFirst={row.isFirst} isLast={row.isLast}>
            {query && <ResultRow result={row.result} query={query} />}
          </ListGroupItem>
        )
      }
      ListEmptyComponent={EmptyResults}
      ListFooterComponent={VerseSearchOffer}
    />
  );
});

const styles = StyleSheet.create({
  header: { paddingTop: spacing.xs, paddingBottom: spacing.md },
});
