import { pgTable, uuid } from 'drizzle-orm/pg-core';

/** Tells a phone that its account was deleted, as distinct from lost in a restore. Both values are random. */
export const deletedAccounts = pgTable('deleted_accounts', {
  userId: uuid().primaryKey(),
  deletionToken: uuid().notNull(),
});
