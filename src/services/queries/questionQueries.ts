import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import type { QuestionTopic } from '../../domain/questions/questionRules';
import { toKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { recoverQuestions } from '../questions/recoverQuestions';
import { createStoredQuery, OFFLINE_KEY } from './createStoredQuery';

export type Question = Schemas['Question'];
export type PublicAnswer = Schemas['PublicAnswer'];

/** Part of the key of every query that holds public answers. */
export const PUBLIC_ANSWERS_KEY = 'publicAnswers';

export interface AnswerFilter {
  topic?: QuestionTopic;
  searchText: string;
}

function normalizeQuestion<Item extends Question | PublicAnswer>(
  item: Item,
): Item {
  return {
    ...item,
    topic: toKnownValue('QuestionTopic', item.topic, 'other'),
    status: toKnownValue('QuestionStatus', item.status, 'pending'),
  };
}

/** The first page, answers included, for reading offline. */
export function createLatestAnswersQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['questions', PUBLIC_ANSWERS_KEY],
    request: () => api.getVersioned('/questions/public'),
    select: ({ items }) => items,
    normalize: (answers) => answers.map(normalizeQuestion),
  });
}

export function createAnswerListQuery(api: ApiClient, filter: AnswerFilter) {
  const { topic, searchText } = filter;
  return infiniteQueryOptions({
    queryKey: ['questions', PUBLIC_ANSWERS_KEY, 'list', filter],
    async queryFn({ pageParam, signal }) {
      const page = await api.get('/questions/public', {
        query: { page: pageParam, topic, q: searchText || undefined },
        signal,
      });
      return { ...page, items: page.items.map(normalizeQuestion) };
    },
    initialPageParam: 1,
    getNextPageParam: ({ nextPage }) => nextPage,
    // An asker may revoke an answer at any time.
    staleTime: 0,
  });
}

export function createAnswerQuery(api: ApiClient, id: string) {
  return queryOptions({
    queryKey: ['questions', PUBLIC_ANSWERS_KEY, 'item', id],
    queryFn: () =>
      api
        .get('/questions/public/{id}', { path: { id } })
        .then(normalizeQuestion),
    staleTime: 0,
  });
}

export function createMyQuestionsQuery(api: ApiClient, userId: string) {
  const key = ['questions', 'mine', userId];
  return createStoredQuery({
    key,
    async request(client) {
      const held = client.getQueryData<Question[]>([OFFLINE_KEY, ...key]) ?? [];
      const response = await api.getVersioned('/questions');
      const items = await recoverQuestions(api, held, response.body.items);
      return { ...response, body: { items } };
    },
    select: ({ items }) => items,
    normalize: (questions) => questions.map(normalizeQuestion),
  });
}
