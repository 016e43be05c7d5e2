import { useEffect, useMemo } from 'react';

/** Longer than a screen's transition, and shorter than the time to open the keyboard and type. */
export const INDEXING_DELAY_MS = 400;

function createLazyValue<Value>(createValue: () => Value): () => Value {
  let cache: { value: Value } | undefined;
  return () => {
    cache ??= { value: createValue() };
    return cache.value;
  };
}

/**
 * Builds a search index after the screen has opened, or at the first call of the returned function
 * if that comes first. `source` and `buildIndex` must be memoized.
 */
export function useSearchIndex<Source, Index>(
  source: Source,
  buildIndex: (source: Source) => Index,
): () => Index {
  const getIndex = useMemo(
    () => createLazyValue(() => buildIndex(source)),
    [buildIndex, source],
  );
  useEffect(() => {
    const timer = setTimeout(getIndex, INDEXING_DELAY_MS);
    return () => clearTimeout(timer);
  }, [getIndex]);
  return getIndex;
}
