import {
  boolean,
  date,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';
import {
  createSearchExpression,
  createTextSortIndex,
} from '../../db/search.js';
import { media } from '../media/tables.js';

export const NEWS_CACHE_TOPIC = 'news';

export const newsCategory = pgEnum('news_category', [
  'reminder',
  'prayer',
  'alms',
  'pilgrimage',
  'general',
]);

export const newsStatus = pgEnum('news_status', [
  'draft',
  'scheduled',
  'published',
  'archived',
]);

export const newsItems = pgTable(
  'news_items',
  {
    ...editableColumns,
    category: newsCategory().notNull(),
    title: text().notNull(),
    body: text().notNull(),
    imageId: uuid().references(() => media.id),
    /** An audio or video recording. */
    mediaId: uuid().references(() => media.id),
    /** The last day on which the item is listed first. */
    pinnedUntil: date(),
    // A collection has all of these five columns, and any other item none.
    donationUrl: text(),
    goalAmount: integer(),
    raisedAmount: integer(),
    raisedUpdatedAt: timestamp(timestampConfig),
    collectionEndDate: date(),
    status: newsStatus().notNull().default('draft'),
    /** The planned time while scheduled, then the time of the publication. */
    publishedAt: timestamp(timestampConfig),
    shouldNotify: boolean().notNull().default(false),
    notifiedAt: timestamp(timestampConfig),
    pushMessageId: integer(),
    openingCount: integer().notNull().default(0),
    searchText: text().generatedAlwaysAs(
      createSearchExpression('title', 'body'),
    ),
  },
  (table) => [
    index('news_items_feed_index').on(
      table.status,
      table.publishedAt,
      table.id,
    ),
    index('news_items_category_feed_index').on(
      table.status,
      table.category,
      table.publishedAt,
      table.id,
    ),
    index('news_items_date_index').on(table.publishedAt, table.id),
    createTextSortIndex('news_items_title_index', table.title, table.id),
  ],
);

export type NewsRow = typeof newsItems.$inferSelect;
