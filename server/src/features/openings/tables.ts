import { date, pgTable, uuid } from 'drizzle-orm/pg-core';

/** The random ids of recent openings, so that one that is sent twice counts once. Neither the item nor the device is kept. */
export const countedOpenings = pgTable('counted_openings', {
  id: uuid().primaryKey(),
  countedOn: date().notNull().defaultNow(),
});
