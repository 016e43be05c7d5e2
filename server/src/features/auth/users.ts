import { eq, ne, sql } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import { createUnauthenticatedError } from '../../http/errors.js';
import { hashPassword } from './passwords.js';
import { revokeSessions } from './sessions.js';
import { sessions, staffInvitations, users, type User } from './tables.js';

type NewUser = Omit<typeof users.$inferInsert, 'passwordHash'> & {
  password: string;
};

export async function createUser(
  db: Database,
  { password, ...values }: NewUser,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  return getOnlyRow(
    await db
      .insert(users)
      .values({ ...values, passwordHash })
      .returning(),
  );
}

export async function findUserByEmail(
  db: Database,
  email: string,
): Promise<User | undefined> {
  const [user] = await db.select().from(users).where(eq(users.email, email));
  return user;
}

/**
 * Serializes the writes of a member, and throws 401 once the account is deleted. Call it first
 * in the transaction: account deletion locks this row first too, which rules out a deadlock.
 */
export async function lockUser(
  transaction: Database,
  userId: string,
): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (rows.length === 0) throw createUnauthenticatedError();
}

/** Also revokes the user's pending invitation, and every session but `keptSessionId`. */
export async function setPassword(
  transaction: Database,
  userId: string,
  password: string,
  keptSessionId?: string,
): Promise<User> {
  const passwordHash = await hashPassword(password);
  const user = getOnlyRow(
    await transaction
      .update(users)
      .set({ passwordHash })
      .where(eq(users.id, userId))
      .returning(),
  );
  await transaction
    .delete(staffInvitations)
    .where(eq(staffInvitations.userId, userId));
  const isOwned = eq(sessions.userId, userId);
  await revokeSessions(
    transaction,
    keptSessionId
      ? sql`${isOwned} and ${ne(sessions.id, keptSessionId)}`
      : isOwned,
  );
  return user;
}
