import { toKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export type Occasion = Schemas['Occasion'];
export type Invocation = Schemas['Invocation'];

export function createOccasionsQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['invocations'],
    request: () => api.getVersioned('/invocations'),
    select: ({ items }) => items,
    normalize: (occasions) =>
      occasions.map((occasion) => ({
        ...occasion,
        group: toKnownValue('OccasionGroup', occasion.group, 'life'),
        icon: toKnownValue('TopicIcon', occasion.icon, 'hand-heart-outline'),
      })),
  });
}
