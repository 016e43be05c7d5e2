import { queryOptions } from '@tanstack/react-query';
import type { Schemas } from '../api/apiTypes';
import type { ApiClient } from '../api/createApiClient';
import { SHAPES } from '../api/shapes.generated';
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
    meta: { shape: { items: SHAPES.Occasion } },
    queryFn: async () => (await api.get('/invocations')).items,
  });
}

export function createDivineNamesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'divineNames'],
    meta: { shape: { items: SHAPES.DivineName } },
    queryFn: async () => (await api.get('/divine-names')).items,
  });
}

export function createGlossaryQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'glossary'],
    meta: { shape: { items: SHAPES.GlossaryTerm } },
    queryFn: async () => (await api.get('/glossary')).items,
  });
}

export function createArabicQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'arabic'],
    meta: { shape: SHAPES.ArabicContent },
    queryFn: () => api.get('/arabic'),
  });
}

export function createQuizThemesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: [OFFLINE_KEY, 'quiz'],
    meta: { shape: { items: SHAPES.QuizTheme } },
    queryFn: async () => (await api.get('/quiz')).items,
  });
}
