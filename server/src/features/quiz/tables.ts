import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import {
  createSearchExpression,
  createTextSortIndex,
} from '../../db/search.js';
import { TOPIC_ICONS } from '../content/topicIcons.js';

export const QUIZ_CACHE_TOPIC = 'quiz';

export const quizThemes = pgTable('quiz_themes', {
  ...editableColumns,
  position: integer().notNull(),
  title: text().notNull(),
  description: text().notNull(),
  icon: text({ enum: TOPIC_ICONS }).notNull(),
});

export const quizQuestions = pgTable(
  'quiz_questions',
  {
    ...editableColumns,
    themeId: uuid()
      .notNull()
      .references(() => quizThemes.id),
    prompt: text().notNull(),
    options: text().array().notNull(),
    correctIndex: integer().notNull(),
    explanation: text().notNull(),
    searchText: text().generatedAlwaysAs(
      createSearchExpression('prompt', 'explanation'),
    ),
  },
  (table) => [
    createTextSortIndex('quiz_questions_prompt_index', table.prompt, table.id),
  ],
);
