import { queryOptions, type QueryClient } from '@tanstack/react-query';
import { HOUR_MS } from '../../domain/time/isoDate';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type LessonSeries = Schemas['LessonSeries'];
export type LessonSeriesDetail = Schemas['LessonSeriesDetail'];
export type Lesson = Schemas['Lesson'];

export function createSeriesListQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'lessons'],
    meta: { shape: { items: SHAPES.LessonSeries } },
    queryFn: async () => (await api.get('/lessons')).items,
  });
}

export function createSeriesQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'lessons', id],
    meta: { shape: SHAPES.LessonSeriesDetail },
    queryFn: () => api.get('/lessons/{id}', { path: { id } }),
  });
}

/** For reading every series at once, which must not cost one request per series each minute. */
export function createBulkSeriesQuery(api: ApiClient, id: string) {
  return { ...createSeriesQuery(api, id), staleTime: 6 * HOUR_MS };
}

export async function prefetchLessons(
  queryClient: QueryClient,
  api: ApiClient,
): Promise<void> {
  const listQuery = createSeriesListQuery(api);
  await queryClient.prefetchQuery(listQuery);
  for (const { id } of queryClient.getQueryData(listQuery.queryKey) ?? []) {
    await queryClient.prefetchQuery(createBulkSeriesQuery(api, id));
  }
}
