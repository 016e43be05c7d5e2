import { jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';

export const TRAVEL_CACHE_TOPIC = 'travel';

export const travelCountries = pgTable('travel_countries', {
  ...editableColumns,
  code: text().notNull().unique(),
  name: text().notNull(),
  nameAr: text(),
  summary: text().notNull(),
  passports: text().notNull(),
  notes: text(),
  documents: jsonb()
    .$type<{ title: string; note: string | null }[]>()
    .notNull(),
  links: jsonb().$type<{ label: string; url: string }[]>().notNull(),
  /** The date of the text. For loaded content it is earlier than `updatedAt`, the date of the row. */
  revisedAt: timestamp(timestampConfig).notNull(),
});
