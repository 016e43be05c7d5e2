import { integer, pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import { createSearchExpression } from '../../db/search.js';
import { TOPIC_ICONS } from '../content/topicIcons.js';
import { media } from '../media/tables.js';

export const INVOCATIONS_CACHE_TOPIC = 'invocations';

export const occasionGroup = pgEnum('occasion_group', [
  'daily',
  'worship',
  'life',
  'hardship',
]);

export const occasions = pgTable('occasions', {
  ...editableColumns,
  title: text().notNull(),
  group: occasionGroup().notNull(),
  icon: text({ enum: TOPIC_ICONS }).notNull(),
  position: integer().notNull(),
});

/** A row has either `verseReference`, or both `textAr` and `textFr`. */
export const invocations = pgTable('invocations', {
  ...editableColumns,
  occasionId: uuid()
    .notNull()
    .references(() => occasions.id),
  position: integer().notNull(),
  title: text().notNull(),
  verseReference: text(),
  textAr: text(),
  textFr: text(),
  transliteration: text().notNull(),
  source: text().notNull(),
  note: text(),
  repeatCount: integer().notNull(),
  audioId: uuid().references(() => media.id),
  searchText: text().generatedAlwaysAs(
    createSearchExpression('title', 'transliteration', 'text_fr', 'text_ar'),
  ),
});

export type InvocationRow = typeof invocations.$inferSelect;
