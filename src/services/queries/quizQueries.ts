import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type QuizTheme = Schemas['QuizTheme'];

export function createQuizThemesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'quiz'],
    meta: { shape: { items: SHAPES.QuizTheme } },
    queryFn: async () => (await api.get('/quiz')).items,
  });
}
