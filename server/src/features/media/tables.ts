import {
  bigint,
  boolean,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { timestampConfig } from '../../db/columns.js';

export const mediaKind = pgEnum('media_kind', ['image', 'audio', 'video']);

/** One public asset. Its files never change, so their URLs are immutable. */
export const media = pgTable('media', {
  id: uuid().primaryKey(),
  kind: mediaKind().notNull(),
  /** The main file in the asset's directory, which the next two columns describe. */
  fileName: text().notNull(),
  contentType: text().notNull(),
  sizeBytes: bigint({ mode: 'number' }).notNull(),
  durationSec: integer(),
  /** False for an upload whose form has not been saved yet. */
  wasReferenced: boolean().notNull().default(false),
  createdAt: timestamp(timestampConfig).notNull().defaultNow(),
});

export type Media = typeof media.$inferSelect;
