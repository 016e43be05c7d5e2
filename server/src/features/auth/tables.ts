import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';

export const userRole = pgEnum('user_role', ['member', 'editor', 'scholar']);

export const users = pgTable('users', {
  ...editableColumns,
  /** Trimmed and lower-cased by `emailSchema`. */
  email: text().notNull().unique(),
  displayName: text().notNull(),
  passwordHash: text().notNull(),
  role: userRole().notNull().default('member'),
  scholarTitle: text(),
  isActive: boolean().notNull().default(true),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: timestamp(timestampConfig).notNull().defaultNow(),
    expiresAt: timestamp(timestampConfig).notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

export type User = typeof users.$inferSelect;
