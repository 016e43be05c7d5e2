import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export type DivineName = Schemas['DivineName'];

export function createDivineNamesQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['divineNames'],
    request: () => api.getVersioned('/divine-names'),
    select: ({ items }) => items,
  });
}
