import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';
import { createSearchExpression } from '../../db/search.js';
import { media } from '../media/tables.js';

export const LESSONS_CACHE_TOPIC = 'lessons';

export const teacherRole = pgEnum('teacher_role', ['student', 'imam']);

export const coverTint = pgEnum('cover_tint', [
  'green',
  'gold',
  'blue',
  'clay',
  'plum',
]);

export const lessonStatus = pgEnum('lesson_status', ['draft', 'published']);

export const lessonSeries = pgTable('lesson_series', {
  ...editableColumns,
  position: integer().notNull(),
  title: text().notNull(),
  description: text().notNull(),
  teacherRole: teacherRole().notNull(),
  teacherTitle: text().notNull(),
  /** With `coverWord`, draws the cover of a series that has no `coverId`. */
  tint: coverTint().notNull(),
  coverWord: text(),
  coverId: uuid().references(() => media.id),
  status: lessonStatus().notNull().default('draft'),
});

/** An episode. The app sees it once it has a file, and both it and its series are published. */
export const lessons = pgTable(
  'lessons',
  {
    ...editableColumns,
    seriesId: uuid()
      .notNull()
      .references(() => lessonSeries.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    title: text().notNull(),
    notes: text().notNull().default(''),
    /** The file that the app plays. Null while the first one is being converted. */
    mediaId: uuid().references(() => media.id),
    /** The upload that replaces `mediaId` once it is converted. */
    pendingMediaId: uuid(),
    status: lessonStatus().notNull().default('draft'),
    shouldNotify: boolean().notNull().default(false),
    notifiedAt: timestamp(timestampConfig),
    pushMessageId: integer(),
    openingCount: integer().notNull().default(0),
    searchText: text().generatedAlwaysAs(
      createSearchExpression('title', 'notes'),
    ),
  },
  (table) => [
    // The last two keys give the totals of a series without reading its episodes.
    index('lessons_series_index').on(
      table.seriesId,
      table.position,
      table.status,
      table.mediaId,
    ),
    index('lessons_position_index').on(table.position, table.id),
  ],
);

export type LessonSeriesRow = typeof lessonSeries.$inferSelect;
export type LessonRow = typeof lessons.$inferSelect;
