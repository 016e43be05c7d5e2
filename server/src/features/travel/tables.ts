import { jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';

export const TRAVEL_CACHE_TOPIC = 'travel';

export interface StoredDocument {
  /** Absent until the document's first save from the back office. See `getDocumentKey`. */
  key?: string | null;
  title: string;
  note: string | null;
}

export const travelCountries = pgTable('travel_countries', {
  ...editableColumns,
  code: text().notNull().unique(),
  name: text().notNull(),
  nameAr: text(),
  summary: text().notNull(),
  passports: text().notNull(),
  notes: text(),
  documents: jsonb().$type<StoredDocument[]>().notNull(),
  links: jsonb().$type<{ label: string; url: string }[]>().notNull(),
  /** The date of the text. For loaded content it is earlier than `updatedAt`, the date of the row. */
  revisedAt: timestamp(timestampConfig).notNull(),
});
