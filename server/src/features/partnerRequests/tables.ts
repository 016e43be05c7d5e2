import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';
import {
  createSearchExpression,
  createTextSortIndex,
} from '../../db/search.js';
import { users } from '../auth/tables.js';
import { devices } from '../devices/tables.js';
import { partners } from '../partners/tables.js';

export const partnerRequestStatus = pgEnum('partner_request_status', [
  'sent',
  'seen',
  'closed',
]);

export const translationDirection = pgEnum('translation_direction', [
  'fr_ar',
  'ar_fr',
]);

export interface Attachment {
  /** The file's name in the attachment directory. */
  storageKey: string;
  /** The name under which it is downloaded. */
  fileName: string;
  contentType: string;
  sizeBytes: number;
}

/** A request belongs to `userId`, or to `deviceId` while `userId` is null. */
export const partnerRequests = pgTable(
  'partner_requests',
  {
    id: uuid().primaryKey(),
    partnerId: uuid()
      .notNull()
      .references(() => partners.id),
    userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    deviceId: uuid().references(() => devices.id, { onDelete: 'set null' }),
    contactName: text().notNull(),
    contact: text().notNull(),
    message: text().notNull(),
    translationDirection: translationDirection(),
    attachment: jsonb().$type<Attachment>(),
    linkTokenHash: text().unique('partner_requests_link_token_hash_unique'),
    linkExpiresAt: timestamp(timestampConfig),
    status: partnerRequestStatus().notNull().default('sent'),
    createdAt: timestamp(timestampConfig).notNull().defaultNow(),
    mailedAt: timestamp(timestampConfig),
    /** Why the partner's mail has not left. Only `unreachable` is retried automatically. */
    mailFailure: text({ enum: ['refused', 'unreachable'] }),
    mailFailedAt: timestamp(timestampConfig),
    closedAt: timestamp(timestampConfig),
    searchText: text().generatedAlwaysAs(
      createSearchExpression('contact_name', 'contact', 'message'),
    ),
  },
  (table) => [
    index('partner_requests_partner_index').on(table.partnerId),
    index('partner_requests_user_index').on(table.userId),
    index('partner_requests_device_index').on(table.deviceId),
    index('partner_requests_date_index').on(table.createdAt, table.id),
    createTextSortIndex(
      'partner_requests_contact_name_index',
      table.contactName,
      table.id,
    ),
  ],
);

/** The ids that their senders withdrew. A submission that arrives later is refused. */
export const withdrawnPartnerRequests = pgTable('withdrawn_partner_requests', {
  id: uuid().primaryKey(),
  /** The partner had been mailed. Stored, so that a repeated withdrawal gets the same response. */
  wasMailed: boolean().notNull(),
  withdrawnAt: timestamp(timestampConfig).notNull().defaultNow(),
});

export type PartnerRequestRow = typeof partnerRequests.$inferSelect;
