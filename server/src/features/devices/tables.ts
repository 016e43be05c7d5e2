import {
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';
import { sessions, users } from '../auth/tables.js';

export const devicePlatform = pgEnum('device_platform', ['ios', 'android']);

export const devices = pgTable(
  'devices',
  {
    id: uuid().primaryKey(),
    tokenHash: text().notNull().unique('devices_token_hash_unique'),
    platform: devicePlatform().notNull(),
    pushToken: text(),
    /** The member signed in on the device, whose private push messages it receives. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The session that set `userId`. Revoking it unlinks the device. */
    sessionId: uuid().references(() => sessions.id, { onDelete: 'set null' }),
    /** Keeps the device from counting twice among the recipients of a public message. */
    lastReceivedMessageId: integer().notNull().default(0),
    lastSeenAt: timestamp(timestampConfig).notNull().defaultNow(),
  },
  (table) => [
    index('devices_user_index').on(table.userId),
    index('devices_session_index').on(table.sessionId),
  ],
);
