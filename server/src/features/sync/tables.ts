import {
  bigint,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';
import { users } from '../auth/tables.js';

export const recordKind = pgEnum('record_kind', [
  'bookmark',
  'progress',
  'attempt',
  'preference',
  'answerRead',
  'readingPlan',
  'pageRead',
]);

export const memberRecords = pgTable(
  'member_records',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: recordKind().notNull(),
    key: text().notNull(),
    /** Null is a tombstone. */
    value: jsonb().$type<object>(),
    changedAt: timestamp(timestampConfig).notNull(),
    /** The position of the record's last write among the member's writes. */
    sequenceNumber: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.kind, table.key] }),
    index('member_records_sequence_index').on(
      table.userId,
      table.sequenceNumber,
    ),
  ],
);

export const syncCounters = pgTable('sync_counters', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  lastSequenceNumber: bigint({ mode: 'number' }).notNull(),
});

export type RecordKind = (typeof recordKind.enumValues)[number];
