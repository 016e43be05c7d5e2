import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import { createSearchExpression } from '../../db/search.js';
import { media } from '../media/tables.js';

export const ARABIC_CACHE_TOPIC = 'arabic';

export const arabicLetters = pgTable('arabic_letters', {
  ...editableColumns,
  position: integer().notNull().unique(),
  textAr: text().notNull(),
  name: text().notNull(),
  nameAr: text().notNull(),
  transliteration: text().notNull(),
  pronunciation: text().notNull(),
  exampleAr: text().notNull(),
  exampleTransliteration: text().notNull(),
  exampleFr: text().notNull(),
  audioId: uuid().references(() => media.id),
});

export const vocabularyLists = pgTable('vocabulary_lists', {
  ...editableColumns,
  position: integer().notNull(),
  title: text().notNull(),
  titleAr: text().notNull(),
});

export const vocabularyWords = pgTable('vocabulary_words', {
  ...editableColumns,
  listId: uuid()
    .notNull()
    .references(() => vocabularyLists.id),
  position: integer().notNull(),
  textAr: text().notNull(),
  transliteration: text().notNull(),
  meaningFr: text().notNull(),
  audioId: uuid().references(() => media.id),
  searchText: text().generatedAlwaysAs(
    createSearchExpression('text_ar', 'transliteration', 'meaning_fr'),
  ),
});
