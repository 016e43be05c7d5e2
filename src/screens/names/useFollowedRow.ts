import { useEffect, useEffectEvent, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useReducedMotion } from '../../components/ui';

/** Centres the row at `index`, or none for -1. Spread the result on the list. */
export function useFollowedRow<Item>(
  listRef: RefObject<FlatList<Item> | null>,
  index: number,
): Pick<FlatListProps<Item>, 'onScrollToIndexFailed' | 'onContentSizeChange'> {
  const animated = !useReducedMotion();
  const isScrollPending = useRef(false);

  function scrollToRow(): void {
    isScrollPending.current = false;
    if (index === -1) return;
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  }

  const handleIndexChange = useEffectEvent(scrollToRow);
  useEffect(() => handleIndexChange(), [index]);

  return {
    // The row is not rendered yet. Scrolling toward it makes the list render more, and grow.
    onScrollToIndexFailed({ averageItemLength }) {
      isScrollPending.current = true;
      const offset = averageItemLength * index;
      listRef.current?.scrollToOffset({ offset, animated: false });
    },
    onContentSizeChange() {
      if (isScrollPending.current) scrollToRow();
    },
  };
}
