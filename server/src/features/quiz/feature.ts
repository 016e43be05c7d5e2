import themes from '../../../content/quiz.json' with { type: 'json' };
import { loadItemGroups } from '../content/loadItems.js';
import type { Feature } from '../feature.js';
import { registerQuizRoutes } from './routes.js';
import { questionInputSchema, themeInputSchema } from './schemas.js';
import { quizQuestions, quizThemes } from './tables.js';

const contentTargets = {
  parent: {
    table: quizThemes,
    namespace: 'quizTheme',
    schema: themeInputSchema,
  },
  child: {
    table: quizQuestions,
    namespace: 'quizQuestion',
    schema: questionInputSchema,
  },
};

export const quizFeature: Feature = {
  registerRoutes: registerQuizRoutes,
  loadContent: ({ db }) =>
    loadItemGroups(db, contentTargets, themes, (theme, themeId) =>
      theme.questions.map((question) => ({ ...question, themeId })),
    ),
};
