import type { FlashListRef } from '@shopify/flash-list';
import {
  memo,
  useEffect,
  useLayoutEffect,
  useRef,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { NoResults } from '../../components/NoResults';
import { AppText, useReducedMotion, VirtualList } from '../../components/ui';
import { t } from '../../i18n';
import type { DivineName } from '../../services/queries/referenceQueries';
import { spacing } from '../../theme';
import { NameTile, TILE_MARGIN } from './NameTile';

interface NameGridProps {
  names: DivineName[];
  isSearching: boolean;
  /** The name to highlight and keep in view. */
  playingId: string | null;
}

export const NameGrid = memo(function NameGrid({
  names,
  isSearching,
  playingId,
}: NameGridProps): ReactElement {
  const listRef = useRef<FlashListRef<DivineName>>(null);
  const isMotionReduced = useReducedMotion();
  const playingIndex = names.findIndex(({ id }) => id === playingId);

  useLayoutEffect(() => listRef.current?.scrollToTop(), [names]);

  useEffect(() => {
    if (playingIndex === -1) return;
    void listRef.current?.scrollToIndex({
      index: playingIndex,
      viewPosition: 0.5,
      animated: !isMotionReduced,
    });
  }, [playingIndex, isMotionReduced]);

  return (
    <VirtualList
      ref={listRef}
      data={names}
      numColumns={2}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <NameTile name={item} isPlaying={item.id === playingId} />
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      isSearchResult={isSearching}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={NoResults}
      ListFooterComponent={
        isSearching ? null : (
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
      contentContainerStyle={styles.grid}
    />
  );
});

const styles = StyleSheet.create({
  grid: {
    paddingHorizontal: spacing.lg - TILE_MARGIN,
    paddingBottom: spacing.xl,
  },
  origin: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
});
