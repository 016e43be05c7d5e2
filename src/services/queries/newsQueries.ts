import {
  infiniteQueryOptions,
  queryOptions,
  type QueryClient,
} from '@tanstack/react-query';
import { mergePages } from '../../domain/news/mergePages';
import type { NewsCategory } from '../../domain/news/pushTopics';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type NewsItem = Schemas['NewsItem'];

const OFFLINE_ITEM_COUNT = 50;
const OFFLINE_PAGES = [1, 2, 3];

/** The newest items, bodies included: Home's list, and the feed while the server is unreachable. */
export function createLatestNewsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'news'],
    meta: { shape: { items: SHAPES.NewsItem } },
    queryFn: async () => {
      const pages = await Promise.all(
        OFFLINE_PAGES.map((page) => api.get('/news', { query: { page } })),
      );
      return mergePages(pages).slice(0, OFFLINE_ITEM_COUNT);
    },
  });
}

export function createNewsFeedQuery(api: ApiClient, category?: NewsCategory) {
  return infiniteQueryOptions({
    queryKey: ['news', 'feed', category],
    queryFn: ({ pageParam }) =>
      api.get('/news', { query: { ...pageParam, category } }),
    initialPageParam: { page: 1 } as { page: number; before?: string },
    getNextPageParam: ({ items, nextPage }) =>
      nextPage === null ? null : { page: nextPage, before: items.at(-1)?.id },
  });
}

export function createNewsItemQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['news', 'item', id],
    queryFn: () => api.get('/news/{id}', { path: { id } }),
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
