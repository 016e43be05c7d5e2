import {
  boolean,
  customType,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';
import { createSearchExpression } from '../../db/search.js';
import { users } from '../auth/tables.js';

export const questionTopic = pgEnum('question_topic', [
  'belief',
  'prayer',
  'fasting',
  'family',
  'finance',
  'other',
]);

export const questionStatus = pgEnum('question_status', [
  'pending',
  'assigned',
  'answered',
  'rejected',
  'withdrawn',
]);

export const questions = pgTable(
  'questions',
  {
    ...editableColumns,
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    topic: questionTopic().notNull(),
    status: questionStatus().notNull().default('pending'),
    /** The asker's consent to publication. */
    isPublic: boolean().notNull(),
    /** As the asker wrote it. Only the asker and editors read it. */
    text: text().notNull(),
    /** What the scholar and the public read. An editor removes personal details from it. */
    publishedText: text().notNull(),
    scholarId: uuid().references(() => users.id, { onDelete: 'set null' }),
    assignedAt: timestamp(timestampConfig),
    /** Only the assigned scholar reads it. */
    draft: text(),
    answer: text(),
    /** What the public reads of `answer`. */
    publishedAnswer: text(),
    /** The scholar's title at the time of the answer. */
    scholarTitle: text(),
    rejectionReason: text(),
    answeredAt: timestamp(timestampConfig),
    searchText: text().generatedAlwaysAs(
      createSearchExpression('text', 'published_text'),
    ),
    /** A scholar's search must not match the details that an editor removed. */
    scholarSearchText: text().generatedAlwaysAs(
      createSearchExpression('published_text', 'published_answer'),
    ),
  },
  (table) => [
    index('questions_user_index').on(table.userId),
    index('questions_date_index').on(table.createdAt, table.id),
    index('questions_status_index').on(table.status, table.createdAt, table.id),
    index('questions_scholar_index').on(
      table.scholarId,
      table.status,
      table.createdAt,
      table.id,
    ),
    index('questions_scholar_date_index').on(
      table.scholarId,
      table.createdAt,
      table.id,
    ),
  ],
);

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** One row per public question. It holds no text, so that a search reads few pages. */
export const publishedAnswers = pgTable(
  'published_answers',
  {
    id: uuid()
      .primaryKey()
      .references(() => questions.id, { onDelete: 'cascade' }),
    topic: questionTopic().notNull(),
    answeredAt: timestamp(timestampConfig).notNull(),
    questionLexemes: tsvector().notNull(),
    /** The lexemes of the question and of the answer. */
    allLexemes: tsvector().notNull(),
  },
  (table) => [
    index('published_answers_date_index').on(table.answeredAt, table.id),
    index('published_answers_topic_index').on(
      table.topic,
      table.answeredAt,
      table.id,
    ),
    index('published_answers_search_index').using('gin', table.allLexemes),
  ],
);

export type QuestionRow = typeof questions.$inferSelect;
