import { z } from 'zod';
import { registerCrudRoutes } from '../../http/crud.js';
import { registerOrderedCrudRoutes } from '../../http/orderedCrud.js';
import type { AddRoute } from '../../http/route.js';
import { listPlayableThemes } from './queries.js';
import {
  questionInputSchema,
  staffQuestionSchema,
  staffThemeSchema,
  themeInputSchema,
  themeSchema,
} from './schemas.js';
import { QUIZ_CACHE_TOPIC, quizQuestions, quizThemes } from './tables.js';

const cacheTopics = [QUIZ_CACHE_TOPIC];

export function registerQuizRoutes(addRoute: AddRoute): void {
  addRoute({
    method: 'get',
    path: '/quiz',
    summary:
      'List the themes that have 10 questions or more, with their questions',
    role: 'visitor',
    isStored: true,
    response: z.object({ items: z.array(themeSchema) }),
    cacheTopics,
    handle: async ({ db }) => ({ items: await listPlayableThemes(db) }),
  });

  registerOrderedCrudRoutes(addRoute, {
    path: '/staff/quiz-themes',
    table: quizThemes,
    inputSchema: themeInputSchema,
    recordSchema: staffThemeSchema,
    searchColumns: [quizThemes.title],
    cacheTopics,
  });

  registerCrudRoutes(addRoute, {
    path: '/staff/quiz-questions',
    table: quizQuestions,
    inputSchema: questionInputSchema,
    recordSchema: staffQuestionSchema,
    searchColumns: [quizQuestions.searchText],
    filters: { themeId: z.uuid() },
    cacheTopics,
  });
}
