import { useRef } from 'react';

/** Returns the previous array while `items` holds the same elements, so that a memoized list skips its render. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const previousItems = useRef(items);
  const hasChanged =
    items.length !== previousItems.current.length ||
    items.some((item, index) => item !== previousItems.current[index]);
  if (hasChanged) previousItems.current = items;
  return previousItems.current;
}
