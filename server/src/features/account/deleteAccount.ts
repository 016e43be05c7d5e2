import { and, eq, ne } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { emailCodes, users, type User } from '../auth/tables.js';
import type { Feature } from '../feature.js';
import { deletedAccounts } from './tables.js';

/** Foreign keys to `users` delete the member's rows and unlink the member's devices. */
export function deleteAccount(
  db: Database,
  user: User,
  features: Feature[],
): Promise<void> {
  return db.transaction(async (transaction) => {
    const isUser = eq(users.id, user.id);
    // The lock blocks inserts that reference the user, so each hook sees all of its rows.
    await transaction.select().from(users).where(isUser).for('update');
    for (const feature of features) {
      await feature.beforeUserDeletion?.(transaction, user.id);
    }
    // The deletion code stays until it expires, so that a repeated form gets the same page.
    await transaction
      .delete(emailCodes)
      .where(
        and(
          eq(emailCodes.email, user.email),
          ne(emailCodes.purpose, 'account_deletion'),
        ),
      );
    await transaction
      .insert(deletedAccounts)
      .values({ userId: user.id, deletionToken: user.deletionToken })
      .onConflictDoNothing();
    await transaction.delete(users).where(isUser);
  });
}
