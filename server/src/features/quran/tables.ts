import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { media } from '../media/tables.js';

export const QURAN_CACHE_TOPIC = 'quran';

export const SURAH_COUNT = 114;
export const REVELATION_TYPES = ['meccan', 'medinan'] as const;

export const surahs = pgTable('surahs', {
  number: integer().primaryKey(),
  nameAr: text().notNull(),
  nameFr: text().notNull(),
  transliteration: text().notNull(),
  revelationType: text({ enum: REVELATION_TYPES }).notNull(),
  verseCount: integer().notNull(),
  /** Credited under the French text. */
  translator: text(),
  /** Set by `translation:import`, so that `content:load` leaves the French alone. */
  isTranslationImported: boolean().notNull().default(false),
});

export const verses = pgTable(
  'verses',
  {
    surah: integer()
      .notNull()
      .references(() => surahs.number),
    number: integer().notNull(),
    textAr: text().notNull(),
    textFr: text().notNull(),
    /** Empty between the migration that adds it and the next `content:load`. */
    transliteration: text().notNull().default(''),
    audioId: uuid().references(() => media.id),
  },
  (table) => [
    primaryKey({ columns: [table.surah, table.number] }),
    // Without it, the foreign key scans every verse for each deleted media row.
    index().on(table.audioId),
  ],
);
