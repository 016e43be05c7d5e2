import { boolean, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';

/** The ledger of loaded content. A key stays after its row is edited or deleted. */
export const contentKeys = pgTable('content_keys', {
  key: text().primaryKey(),
  loadedAt: timestamp(timestampConfig).notNull().defaultNow(),
  /** The hash of the shipped item that was last applied. Null for an item that 1.0.0 loaded. */
  sourceHash: text(),
  /** The column values that it gave, to which an editor's changes are compared. */
  shippedValues: jsonb().$type<Record<string, unknown>>(),
  correctedAt: timestamp(timestampConfig),
  /** The shipped item has changed, and was not applied because an editor changed the row. */
  isCorrectionSkipped: boolean().notNull().default(false),
  /** The operator has asked that the skipped correction replace the editor's changes. */
  shouldOverwrite: boolean().notNull().default(false),
});

export type LedgerEntry = typeof contentKeys.$inferSelect;
