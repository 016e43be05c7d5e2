import { integer, timestamp, uuid } from 'drizzle-orm/pg-core';

/** Millisecond precision makes a value equal to its JavaScript `Date`. */
export const timestampConfig = { withTimezone: true, precision: 3 } as const;

/** The columns of a table that staff edit through `registerCrudRoutes`. */
export const editableColumns = {
  id: uuid().primaryKey().defaultRandom(),
  version: integer().notNull().default(1),
  createdAt: timestamp(timestampConfig).notNull().defaultNow(),
  updatedAt: timestamp(timestampConfig).notNull().defaultNow(),
};
