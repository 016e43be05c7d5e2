import { queryOptions } from '@tanstack/react-query';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export function createGlossaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'glossary'],
    meta: { shape: { items: SHAPES.GlossaryTerm } },
    queryFn: async () => (await api.get('/glossary')).items,
  });
}
