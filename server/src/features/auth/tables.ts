import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';

export const userRole = pgEnum('user_role', ['member', 'editor', 'scholar']);

export const users = pgTable(
  'users',
  {
    ...editableColumns,
    /** Trimmed and lower-cased by `emailSchema`. */
    email: text().notNull().unique(),
    displayName: text().notNull(),
    passwordHash: text().notNull(),
    role: userRole().notNull().default('member'),
    scholarTitle: text(),
    isActive: boolean().notNull().default(true),
    /** Whether an editor is mailed when work arrives. */
    receivesWorkMail: boolean().notNull().default(true),
    /** The arrival time of the newest work that an editor was mailed about. */
    workMailCursor: timestamp(timestampConfig),
    /** Disclosed only once the account is deleted. It lets a phone repeat the deletion after a restore. */
    deletionToken: uuid()
      .notNull()
      .defaultRandom()
      .unique('users_deletion_token_unique'),
  },
  (table) => [index('users_role_index').on(table.role)],
);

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

export const codePurpose = pgEnum('code_purpose', [
  'sign_up',
  'password_reset',
  'account_deletion',
]);

/** The latest code sent to an address for a purpose. */
export const emailCodes = pgTable(
  'email_codes',
  {
    email: text().notNull(),
    purpose: codePurpose().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    isRedeemed: boolean().notNull().default(false),
    expiresAt: timestamp(timestampConfig).notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.purpose] })],
);

/** Exists until the invited user chooses a password. */
export const staffInvitations = pgTable('staff_invitations', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  /** Null until the invitation is mailed. */
  tokenHash: text().unique('staff_invitations_token_hash_unique'),
  expiresAt: timestamp(timestampConfig),
});

export type CodePurpose = (typeof codePurpose.enumValues)[number];

export type User = typeof users.$inferSelect;
