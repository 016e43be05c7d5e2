import { useRef } from 'react';

/** Returns the previous array while `items` holds the same elements, so that a memoized list skips its render. */
export function useStableArray<Item>(items: Item[]): Item[] {
  const previous = useRef(items);
  const hasChanged =
    items.length !== previous.current.length ||
    items.some((item, index) => item !== previous.current[index]);
  if (hasChanged) previous.current = items;
  return previous.current;
}
