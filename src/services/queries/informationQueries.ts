import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../api/apiTypes';
import type { ApiClient } from '../api/createApiClient';
import { OFFLINE_KEY } from './createQueryClient';

export type ProcedureStep = Schemas['ProcedureStep'];
export type TravelCountry = Schemas['TravelCountry'];

export function createProceduresQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'procedures'],
    queryFn: async () => (await api.get('/procedures')).items,
  });
}

export function createTravelQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'travel'],
    queryFn: async () => (await api.get('/travel')).items,
  });
}
