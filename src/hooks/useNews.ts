import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { mergePages } from '../domain/news/mergePages';
import {
  listUsedCategories,
  type NewsCategory,
} from '../domain/news/newsCategories';
import { isPinned } from '../domain/news/newsOrder';
import { getDeviceDate } from '../domain/time/getDeviceDate';
import { hasStatus } from '../services/api/ApiError';
import {
  createLatestNewsQuery,
  createNewsFeedQuery,
  createNewsItemQuery,
  refreshNews,
  type NewsItem,
} from '../services/queries/newsQueries';
import type { QueryState } from './QueryState';
import { useClockValue } from './useClockValue';
import { useServices } from './useServices';

export function useLatestNews(): UseQueryResult<NewsItem[]> {
  return useQuery(createLatestNewsQuery(useServices().api));
}

interface NewsFeed extends QueryState<NewsItem[]> {
  categories: readonly NewsCategory[];
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** The pinned items, then the paged feed. The stored items stand in while it loads and when the server is unreachable. */
export function useNewsFeed(category: NewsCategory | undefined): NewsFeed {
  const { api, queryClient } = useServices();
  const latest = useLatestNews();
  const feed = useInfiniteQuery(createNewsFeedQuery(api, category));

  const today = useClockValue(getDeviceDate);

  const data = useMemo(() => {
    const storedItems = (latest.data ?? []).filter(
      (item) => category === undefined || item.category === category,
    );
    const loadedItems = feed.data && mergePages(feed.data.pages);
    const isLoaded = loadedItems && !feed.isError;
    const hasMoreStored = storedItems.length > (loadedItems?.length ?? 0);
    const items = !isLoaded && hasMoreStored ? storedItems : loadedItems;
    const pinnedItems = storedItems.filter((item) => isPinned(item, today));
    return items && mergePages([{ items: pinnedItems }, { items }]);
  }, [category, feed.data, feed.isError, latest.data, today]);

  return {
    data,
    categories: listUsedCategories(latest.data ?? []),
    error: feed.error,
    dataUpdatedAt: Math.max(feed.dataUpdatedAt, latest.dataUpdatedAt),
    refetch: () => refreshNews(queryClient),
    isLoadingMore: feed.isFetchingNextPage,
    loadMore() {
      if (feed.hasNextPage && !feed.isFetching) void feed.fetchNextPage();
    },
  };
}

interface NewsItemState extends QueryState<NewsItem> {
  isUnavailable: boolean;
}

export function useNewsItem(id: string): NewsItemState {
  const latest = useLatestNews();
  const query = useQuery(createNewsItemQuery(useServices().api, id));
  const storedItem = latest.data?.find((item) => item.id === id);
  return {
    data: query.data ?? storedItem,
    error: latest.isPending ? null : query.error,
    dataUpdatedAt: query.dataUpdatedAt || latest.dataUpdatedAt,
    refetch: query.refetch,
    // A link with a malformed id gets 400.
    isUnavailable: hasStatus(query.error, 404) || hasStatus(query.error, 400),
  };
}
