import {
  bigint,
  boolean,
  integer,
  pgEnum,
  pgTable,
  real,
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
  /** Whether a video has a poster frame. Null until the extraction has been tried. */
  hasPoster: boolean(),
  /** The size of a video's audio rendition, or null when it has none. */
  audioSizeBytes: bigint({ mode: 'number' }),
  /** False for an upload whose form has not been saved yet. */
  wasReferenced: boolean().notNull().default(false),
  createdAt: timestamp(timestampConfig).notNull().defaultNow(),
});

export type Media = typeof media.$inferSelect;

/** An upload that is not playable yet. Once converted, a `media` row with the same id replaces it. */
export const recordingConversions = pgTable('recording_conversions', {
  id: uuid().primaryKey(),
  mediaType: text({ enum: ['audio', 'video'] }).notNull(),
  /** A recitation keeps its sound: no loudness change, and no encoding that playback does not need. */
  isRecitation: boolean().notNull(),
  status: text({ enum: ['queued', 'converting', 'failed'] })
    .notNull()
    .default('queued'),
  /** From 0 to 1. */
  progress: real().notNull().default(0),
  attemptCount: integer().notNull().default(0),
  /** The cause that the editor reads. */
  failureMessage: text(),
  createdAt: timestamp(timestampConfig).notNull().defaultNow(),
});

export type RecordingConversion = typeof recordingConversions.$inferSelect;
