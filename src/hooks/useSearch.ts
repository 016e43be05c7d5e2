import { useDeferredValue, useMemo } from 'react';
import { searchItems, type SearchFields } from '../domain/search/searchItems';

/** The items that match `text`, best first, or all of them for a blank text. `items` must be memoized. */
export function useSearch<Item>(
  items: readonly Item[] | undefined,
  getFields: (item: Item) => SearchFields,
  text: string,
): Item[] {
  const deferredText = useDeferredValue(text);
  return useMemo(
    () => searchItems(items ?? [], getFields, deferredText),
    [deferredText, getFields, items],
  );
}
