import {
  infiniteQueryOptions,
  queryOptions,
  type QueryClient,
} from '@tanstack/react-query';
import { toKnownValue } from '../../domain/api/knownValues';
import type { NewsCategory } from '../../domain/news/newsCategories';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery, OFFLINE_KEY } from './createStoredQuery';

export type NewsItem = Schemas['NewsItem'];
export type Collection = Schemas['Collection'];

export function normalizeNewsItem(item: NewsItem): NewsItem {
  return {
    ...item,
    category: toKnownValue('NewsCategory', item.category, 'general'),
  };
}

/** The newest items, bodies included: Home's list, and the feed while the server is unreachable. */
export function createLatestNewsQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['news'],
    request: () => api.getVersioned('/news', { query: { scope: 'latest' } }),
    select: ({ items }) => items,
    migrations: [
      (items: NewsItem[]) =>
        items.map((item) => ({
          ...item,
          pinnedUntil: null,
          collection: null,
          recording: null,
        })),
    ],
    normalize: (items) => items.map(normalizeNewsItem),
  });
}

export function createNewsFeedQuery(api: ApiClient, category?: NewsCategory) {
  return infiniteQueryOptions({
    queryKey: ['news', 'feed', category],
    async queryFn({ pageParam }) {
      const page = await api.get('/news', {
        query: { ...pageParam, category },
      });
      return { ...page, items: page.items.map(normalizeNewsItem) };
    },
    initialPageParam: { page: 1 } as { page: number; before?: string },
    getNextPageParam: ({ items, nextPage }) =>
      nextPage === null ? null : { page: nextPage, before: items.at(-1)?.id },
  });
}

export function createNewsItemQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['news', 'item', id],
    queryFn: () =>
      api.get('/news/{id}', { path: { id } }).then(normalizeNewsItem),
  });
}

export async function refreshNews(queryClient: QueryClient): Promise<void> {
  await Promise.all([
    queryClient.invalidateQueries({
      queryKey: [OFFLINE_KEY, 'news'],
      refetchType: 'all',
    }),
    queryClient.invalidateQueries({ queryKey: ['news'] }),
  ]);
}
