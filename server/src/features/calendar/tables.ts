import { sql } from 'drizzle-orm';
import {
  date,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';
import { editableColumns, timestampConfig } from '../../db/columns.js';

export const CALENDAR_CACHE_TOPIC = 'calendar';

/** An event that recurs each Hijri year. The app converts it to Gregorian dates. */
export const calendarEvents = pgTable('calendar_events', {
  ...editableColumns,
  hijriMonth: integer().notNull(),
  hijriDay: integer().notNull(),
  /** An event ends on its month's last day at the latest. */
  dayCount: integer().notNull().default(1),
  /** Sorts by month, then day, since the staff list sorts on one column. */
  dayOrder: integer().generatedAlwaysAs(sql`hijri_month * 100 + hijri_day`),
  title: text().notNull(),
  /** Markdown, without images. */
  description: text().notNull(),
});

/** The first day of a Hijri month, as an editor announced it. */
export const monthAnnouncements = pgTable(
  'month_announcements',
  {
    year: integer().notNull(),
    month: integer().notNull(),
    startDate: date().notNull(),
    /** When `startDate` was notified. A correction resets it. */
    notifiedAt: timestamp(timestampConfig),
    pushMessageId: integer(),
  },
  (table) => [primaryKey({ columns: [table.year, table.month] })],
);

export type MonthAnnouncementRow = typeof monthAnnouncements.$inferSelect;
