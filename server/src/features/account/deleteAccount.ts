import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { emailCodes, users, type User } from '../auth/tables.js';
import type { Feature } from '../feature.js';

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
    await transaction
      .delete(emailCodes)
      .where(eq(emailCodes.email, user.email));
    await transaction.delete(users).where(isUser);
  });
}
