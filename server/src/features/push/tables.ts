import {
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';
import { users } from '../auth/tables.js';
import { newsCategory, newsItems } from '../news/tables.js';

export const pushTopic = pgEnum('push_topic', [
  ...newsCategory.enumValues,
  'lessons',
  'questions',
]);

export const pushMessages = pgTable('push_messages', {
  id: integer().primaryKey().generatedAlwaysAsIdentity(),
  topic: pushTopic().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  link: text().notNull(),
  /** The only recipient, or null for every device. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  /** The message is delivered only while this item is published. */
  newsItemId: uuid().references(() => newsItems.id, { onDelete: 'cascade' }),
  /** The number of devices that a public message has reached. */
  receivedCount: integer().notNull().default(0),
  createdAt: timestamp(timestampConfig).notNull().defaultNow(),
});

export type PushMessageRow = typeof pushMessages.$inferSelect;
