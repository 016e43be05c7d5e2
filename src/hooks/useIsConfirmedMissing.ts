import { useEffect, useState } from 'react';
import type { QueryState } from './QueryState';

/** A link can name an item that is newer than the stored copy, so the copy is fetched again before the item is called withdrawn. */
export function useIsConfirmedMissing(
  { data, error, refetch }: QueryState<unknown>,
  item: object | undefined,
): boolean {
  const isMissing = data !== undefined && item === undefined;
  const [isRefetched, setIsRefetched] = useState(false);
  useEffect(() => {
    if (isMissing) void refetch().then(() => setIsRefetched(true));
  }, [isMissing, refetch]);
  return isMissing && isRefetched && !error;
}
