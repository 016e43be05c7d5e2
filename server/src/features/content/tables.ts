import { pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';

/** The ledger of loaded content. A key stays after its row is edited or deleted. */
export const contentKeys = pgTable('content_keys', {
  key: text().primaryKey(),
  loadedAt: timestamp(timestampConfig).notNull().defaultNow(),
});
