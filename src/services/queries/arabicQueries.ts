import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export type ArabicContent = Schemas['ArabicContent'];
export type ArabicLetter = Schemas['ArabicLetter'];
export type VocabularyList = Schemas['VocabularyList'];
export type VocabularyWord = Schemas['VocabularyWord'];

export function createArabicQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['arabic'],
    request: () => api.getVersioned('/arabic'),
    select: (body) => body,
  });
}
