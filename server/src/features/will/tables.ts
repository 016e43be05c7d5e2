import { integer, jsonb, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';
import { users } from '../auth/tables.js';
import type { WillEnvelope } from './schemas.js';

export const wills = pgTable('wills', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  revision: integer().notNull(),
  /** The client-generated id of the write that made this revision. */
  changeId: uuid().notNull(),
  /** The ids of the latest earlier revisions, oldest first. A phone finds a restore by them. */
  previousChangeIds: uuid().array().notNull().default([]),
  /** Null is a tombstone: the row stays so that a stale draft conflicts with the deletion. */
  envelope: jsonb().$type<WillEnvelope>(),
  updatedAt: timestamp(timestampConfig).notNull(),
});
