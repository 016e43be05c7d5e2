import { toKnownValue } from '../../domain/api/knownValues';
import type { Schemas } from '../../domain/api/schemas';
import type { ApiClient } from '../api/createApiClient';
import { createStoredQuery } from './createStoredQuery';

export type QuizTheme = Schemas['QuizTheme'];

export function createQuizThemesQuery(api: ApiClient) {
  return createStoredQuery({
    key: ['quiz'],
    request: () => api.getVersioned('/quiz'),
    select: ({ items }) => items,
    normalize: (themes) =>
      themes.map((theme) => ({
        ...theme,
        icon: toKnownValue('TopicIcon', theme.icon, 'star-four-points-outline'),
      })),
  });
}
