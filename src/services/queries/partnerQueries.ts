import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type Partner = Schemas['Partner'];

export function createPartnersQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'partners'],
    meta: { shape: { items: SHAPES.Partner } },
    queryFn: async () => (await api.get('/partners')).items,
  });
}
