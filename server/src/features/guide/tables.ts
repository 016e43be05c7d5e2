import {
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';
import { createSearchExpression } from '../../db/search.js';
import { media } from '../media/tables.js';
import { GUIDE_TOPICS, GUIDE_TYPES } from './constants.js';

export const GUIDE_CACHE_TOPIC = 'guide';

export const guideType = pgEnum('guide_type', GUIDE_TYPES);
export const guideTopic = pgEnum('guide_topic', GUIDE_TOPICS);
export const guideStatus = pgEnum('guide_status', ['draft', 'published']);

/** Verses are stored as `verseReference` alone; any other text as `textAr` and `textFr`. */
export interface StoredQuotation {
  verseReference: string | null;
  textAr: string | null;
  textFr: string | null;
}

export interface StoredStep extends StoredQuotation {
  imageId: string;
  title: string;
  caption: string;
  transliteration: string | null;
  /** The recording of the words. Absent from a step stored by version 1.0. */
  audioId?: string | null;
}

export const guideItems = pgTable('guide_items', {
  ...editableColumns,
  position: integer().notNull(),
  type: guideType().notNull(),
  topic: guideTopic().notNull(),
  status: guideStatus().notNull().default('draft'),
  title: text().notNull(),
  body: text().notNull().default(''),
  // A reminder
  verseReference: text(),
  textAr: text(),
  textFr: text(),
  source: text(),
  // An audio or video item
  mediaId: uuid().references(() => media.id),
  // An illustrated guide. The steps are saved with their item, under its version.
  steps: jsonb().$type<StoredStep[]>().notNull().default([]),
  searchText: text().generatedAlwaysAs(
    createSearchExpression('title', 'body', 'text_fr', 'text_ar'),
  ),
});

export type GuideItemRow = typeof guideItems.$inferSelect;
