import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { QuestionTopic } from '../../domain/questions/questionRules';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
import { OFFLINE_KEY } from './createQueryClient';

export type Question = Schemas['Question'];
export type PublicAnswer = Schemas['PublicAnswer'];

/** Part of the key of every query that holds public answers. */
export const PUBLIC_ANSWERS_KEY = 'publicAnswers';

export interface AnswerFilter {
  topic?: QuestionTopic;
  searchText: string;
}

/** The first page, answers included, for reading offline. */
export function createLatestAnswersQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'questions', PUBLIC_ANSWERS_KEY],
    meta: { shape: { items: SHAPES.PublicAnswer } },
    queryFn: async () => (await api.get('/questions/public')).items,
  });
}

export function createAnswerListQuery(api: ApiClient, filter: AnswerFilter) {
  const { topic, searchText } = filter;
  return infiniteQueryOptions({
    queryKey: ['questions', PUBLIC_ANSWERS_KEY, 'list', filter],
    queryFn: ({ pageParam, signal }) =>
      api.get('/questions/public', {
        query: { page: pageParam, topic, q: searchText || undefined },
        signal,
      }),
    initialPageParam: 1,
    getNextPageParam: ({ nextPage }) => nextPage,
    // An asker may revoke an answer at any time.
    staleTime: 0,
  });
}

export function createAnswerQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['questions', PUBLIC_ANSWERS_KEY, 'item', id],
    queryFn: () => api.get('/questions/public/{id}', { path: { id } }),
    staleTime: 0,
  });
}

export function createMyQuestionsQuery(api: ApiClient, userId: string) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'questions', 'mine', userId],
    meta: { shape: { items: SHAPES.Question } },
    queryFn: async () => (await api.get('/questions')).items,
    // No push announces an assignment.
    staleTime: 0,
  });
}
