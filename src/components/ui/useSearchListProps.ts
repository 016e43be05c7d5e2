import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { FlatList } from 'react-native';
import { useVisibleRowCount, type RowLayout } from './useVisibleRowCount';

/** Longer than the time between two letters, and shorter than the time to start a scroll. */
export const TYPING_PAUSE_MS = 400;

interface SearchListProps<Item> extends RowLayout<Item> {
  ref: RefObject<FlatList<Item> | null>;
  keyExtractor: (item: Item, index: number) => string;
}

/** A keystroke then updates the mounted rows, rather than replacing them. A row must hold no state. */
function getIndexKey(_item: unknown, index: number): string {
  return String(index);
}

/**
 * Props for a `VirtualList` that follows a search. When `searchKey`, the typed text with any filter,
 * changes, the list returns to its top and holds only the rows that fill the screen, until typing pauses.
 */
export function useSearchListProps<Item>(
  searchKey: string,
  layout: RowLayout<Item>,
): SearchListProps<Item> {
  const ref = useRef<FlatList<Item>>(null);
  const visibleRowCount = useVisibleRowCount(layout);
  const [settledKey, setSettledKey] = useState<string>();

  useLayoutEffect(() => {
    ref.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey]);

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(searchKey), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [searchKey]);

  const { data } = layout;
  return {
    ...layout,
    data: searchKey === settledKey ? data : data.slice(0, visibleRowCount),
    ref,
    keyExtractor: getIndexKey,
  };
}
