import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type Occasion = Schemas['Occasion'];
export type Invocation = Schemas['Invocation'];

export function createOccasionsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'invocations'],
    meta: { shape: { items: SHAPES.Occasion } },
    queryFn: async () => (await api.get('/invocations')).items,
  });
}
