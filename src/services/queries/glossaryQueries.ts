import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export function createGlossaryQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['glossary'],
    request: () => api.getVersioned('/glossary'),
    select: ({ items }) => items,
  });
}
