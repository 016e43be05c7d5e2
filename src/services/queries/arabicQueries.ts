import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type ArabicContent = Schemas['ArabicContent'];
export type ArabicLetter = Schemas['ArabicLetter'];
export type VocabularyList = Schemas['VocabularyList'];
export type VocabularyWord = Schemas['VocabularyWord'];

export function createArabicQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'arabic'],
    meta: { shape: SHAPES.ArabicContent },
    queryFn: () => api.get('/arabic'),
  });
}
