import { useState } from 'react';

interface PullToRefreshProps {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Props for a list or a `RefreshControl`. The spinner follows the gesture, not background refetches. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
): PullToRefreshProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh() {
      setRefreshing(true);
      void refresh().finally(() => setRefreshing(false));
    },
  };
}
