import { pgTable, text } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';

export const GLOSSARY_CACHE_TOPIC = 'glossary';

export const glossaryTerms = pgTable('glossary_terms', {
  ...editableColumns,
  term: text().notNull(),
  termAr: text().notNull(),
  meaningFr: text().notNull(),
  /** Comma-separated spellings that the app's search also accepts. */
  alternateSpellings: text().notNull().default(''),
  definition: text().notNull(),
});
