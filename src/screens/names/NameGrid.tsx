import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { PackOffer } from '../../components/packs/PackOffer';
import {
  AppText,
  useIsLargeText,
  useReducedMotion,
  VirtualList,
} from '../../components/ui';
import { listPairs, type Pair } from '../../domain/arrays/listPairs';
import { t } from '../../i18n';
import type { DivineName } from '../../services/queries/divineNameQueries';
import { spacing } from '../../theme';
import { NameTile } from './NameTile';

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
  const listRef = useRef<FlashListRef<Pair<DivineName>>>(null);
  const animated = !useReducedMotion();
  const isOfferVisible =
    searchText === '' && names.some(({ audioUrl }) => audioUrl);
  const isWide = useIsLargeText();
  const rows = isWide
    ? names.map((name): Pair<DivineName> => [name])
    : listPairs(names);
  const playingIndex = rows.findIndex((row) =>
    row.some((name) => name?.id === playingId),
  );
  useEffect(() => {
    if (playingIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: playingIndex,
      viewPosition: 0.5,
      animated,
    });
  }, [animated, playingIndex]);

  function renderTile(name: DivineName): ReactElement {
    return (
      <NameTile name={name} isWide={isWide} isPlaying={name.id === playingId} />
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      scrollResetKey={searchText}
      keyExtractor={([left]) => left.id}
      renderItem={({ item: [left, right] }) => (
        <View style={styles.row}>
          {renderTile(left)}
          {right && renderTile(right)}
        </View>
      )}
      ListHeaderComponent={
        isOfferVisible ? <PackOffer id="names" style={styles.offer} /> : null
      }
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
  offer: { marginBottom: spacing.md / 2 },
  origin: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
