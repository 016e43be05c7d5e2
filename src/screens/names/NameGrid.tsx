import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { AppText, useSearchListProps, VirtualList } from '../../components/ui';
import { listPairs } from '../../domain/arrays/listPairs';
import { t } from '../../i18n';
import type { DivineName } from '../../services/queries/divineNameQueries';
import { spacing } from '../../theme';
import { NameTile } from './NameTile';
import { useFollowedRow } from './useFollowedRow';

interface NameGridProps {
  names: DivineName[];
  searchText: string;
  /** The name to highlight and keep in view. */
  playingId: string | null;
}

export function NameGrid({
  names,
  searchText,
  playingId,
}: NameGridProps): ReactElement {
  const listProps = useSearchListProps(searchText, {
    data: listPairs(names),
    rowHeight: 185,
    headerHeight: 115,
  });
  const followProps = useFollowedRow(
    listProps.ref,
    listProps.data.findIndex((row) =>
      row.some((name) => name?.id === playingId),
    ),
  );

  function renderTile(name: DivineName): ReactElement {
    return <NameTile name={name} isPlaying={name.id === playingId} />;
  }

  return (
    <VirtualList
      {...listProps}
      {...followProps}
      renderItem={({ item: [left, right] }) => (
        <View style={styles.row}>
          {renderTile(left)}
          {right && renderTile(right)}
        </View>
      )}
      ListEmptyComponent={NoResults}
      ListFooterComponent={
        searchText !== '' ? null : (
          <AppText
            variant="secondary"
            color="textSecondary"
            align="center"
            style={styles.origin}
          >
            {t('names.origin')}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: spacing.md / 2,
  },
  origin: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
