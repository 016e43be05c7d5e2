import { isKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export type ProcedureStep = Schemas['ProcedureStep'];
export type TravelCountry = Schemas['TravelCountry'];

export function createProceduresQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['procedures'],
    request: () => api.getVersioned('/procedures'),
    select: ({ items }) => items,
    normalize: (steps) =>
      steps.filter(({ countryCode }) =>
        isKnownValue('ProcedureCountry', countryCode),
      ),
  });
}

export function createTravelQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['travel'],
    request: () => api.getVersioned('/travel'),
    select: ({ items }) => items,
    migrations: [
      // The server's default key of a document is its title too.
      (countries: TravelCountry[]) =>
        countries.map((country) => ({
          ...country,
          documents: country.documents.map((document) => ({
            ...document,
            key: document.title,
          })),
        })),
    ],
  });
}
