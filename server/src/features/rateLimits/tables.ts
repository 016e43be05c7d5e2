import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The names and order of these columns are those of rate-limiter-flexible. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
