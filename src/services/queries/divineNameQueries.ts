import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type DivineName = Schemas['DivineName'];

export function createDivineNamesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'divineNames'],
    meta: { shape: { items: SHAPES.DivineName } },
    queryFn: async () => (await api.get('/divine-names')).items,
  });
}
