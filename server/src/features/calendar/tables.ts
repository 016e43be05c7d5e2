import { sql } from 'drizzle-orm';
import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { editableColumns } from '../../db/columns.js';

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
