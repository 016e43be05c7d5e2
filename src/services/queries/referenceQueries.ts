import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../api/apiTypes';
import type { ApiClient } from '../api/createApiClient';
import { OFFLINE_KEY } from './createQueryClient';

export type Occasion = Schemas['Occasion'];
export type Invocation = Schemas['Invocation'];
export type DivineName = Schemas['DivineName'];
export type ArabicContent = Schemas['ArabicContent'];
export type ArabicLetter = Schemas['ArabicLetter'];
export type VocabularyList = Schemas['VocabularyList'];
export type VocabularyWord = Schemas['VocabularyWord'];
export type QuizTheme = Schemas['QuizTheme'];

export function createOccasionsQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'invocations'],
    queryFn: async () => (await api.get('/invocations')).items,
  });
}

export function createDivineNamesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'divineNames'],
    queryFn: async () => (await api.get('/divine-names')).items,
  });
}

export function createGlossaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'glossary'],
    queryFn: async () => (await api.get('/glossary')).items,
  });
}

export function createArabicQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'arabic'],
    queryFn: () => api.get('/arabic'),
  });
}

export function createQuizThemesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'quiz'],
    queryFn: async () => (await api.get('/quiz')).items,
  });
}
