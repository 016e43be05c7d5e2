import { integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import { media } from '../media/tables.js';

export const DIVINE_NAMES_CACHE_TOPIC = 'divineNames';

export const divineNames = pgTable('divine_names', {
  ...editableColumns,
  number: integer().notNull().unique(),
  textAr: text().notNull(),
  transliteration: text().notNull(),
  meaningFr: text().notNull(),
  explanation: text().notNull(),
  audioId: uuid().references(() => media.id),
});
