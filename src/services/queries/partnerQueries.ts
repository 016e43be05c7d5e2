import { isKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export type Partner = Schemas['Partner'];

export function createPartnersQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['partners'],
    request: () => api.getVersioned('/partners'),
    select: ({ items }) => items,
    migrations: [
      (partners: Partner[]) =>
        partners.map((partner) => ({ ...partner, countryCode: 'FR' })),
    ],
    normalize: (partners) =>
      partners.filter(
        ({ kind, countryCode }) =>
          isKnownValue('PartnerKind', kind) &&
          isKnownValue('ProcedureCountry', countryCode),
      ),
  });
}
