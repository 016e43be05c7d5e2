import { pgTable, text } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import {
  createSearchExpression,
  createTextSortIndex,
} from '../../db/search.js';

export const GLOSSARY_CACHE_TOPIC = 'glossary';

export const glossaryTerms = pgTable(
  'glossary_terms',
  {
    ...editableColumns,
    term: text().notNull(),
    termAr: text().notNull(),
    meaningFr: text().notNull(),
    /** Comma-separated spellings that the app's search also accepts. */
    alternateSpellings: text().notNull().default(''),
    definition: text().notNull(),
    searchText: text().generatedAlwaysAs(
      createSearchExpression(
        'term',
        'term_ar',
        'meaning_fr',
        'alternate_spellings',
      ),
    ),
  },
  (table) => [
    createTextSortIndex('glossary_terms_term_index', table.term, table.id),
  ],
);
