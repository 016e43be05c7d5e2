import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type ProcedureStep = Schemas['ProcedureStep'];
export type TravelCountry = Schemas['TravelCountry'];

export function createProceduresQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'procedures'],
    meta: { shape: { items: SHAPES.ProcedureStep } },
    queryFn: async () => (await api.get('/procedures')).items,
  });
}

export function createTravelQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'travel'],
    meta: { shape: { items: SHAPES.TravelCountry } },
    queryFn: async () => (await api.get('/travel')).items,
  });
}
