import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepareOnce.js';
import { DAY_MS } from '../../durations.js';
import { createInvalidCredentialsError } from '../../http/errors.js';
import { devices } from '../devices/tables.js';
import { sessions, users, type User } from './tables.js';
import { generateToken, hashToken } from './tokens.js';

const MEMBER_LIFETIME_MS = 365 * DAY_MS;
const STAFF_LIFETIME_MS = 7 * DAY_MS;

export type SessionUser = User & { sessionId: string };

/** Returns the session's bearer token. Only its hash is stored. */
export async function createSession(
  db: Database,
  userId: string,
  lifetimeMs: number,
): Promise<string> {
  const token = generateToken();
  await db.insert(sessions).values({
    userId,
    tokenHash: hashToken(token),
    expiresAt: new Date(Date.now() + lifetimeMs),
  });
  return token;
}

const getSessionStatement = prepareOnce((db) =>
  db
    .select({ user: users, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        gt(sessions.expiresAt, sql.placeholder('now')),
        eq(users.isActive, true),
      ),
    )
    .prepare('find_session_user'),
);

export async function findSessionUser(
  db: Database,
  token: string,
): Promise<SessionUser | null> {
  const [row] = await getSessionStatement(db).execute({
    tokenHash: hashToken(token),
    now: new Date(),
  });
  return row ? { ...row.user, sessionId: row.sessionId } : null;
}

/** Opens a session for a user whose password has just been verified or set. */
export function startSession(
  db: Database,
  user: User,
): Promise<{ token: string; user: User }> {
  return db.transaction(async (transaction) => {
    // Without this lock, a sign-in with the old password could commit after a reset and survive it.
    const [current] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, user.id))
      .for('share');
    if (current?.passwordHash !== user.passwordHash) {
      throw createInvalidCredentialsError();
    }
    const lifetimeMs =
      user.role === 'member' ? MEMBER_LIFETIME_MS : STAFF_LIFETIME_MS;
    const token = await createSession(transaction, user.id, lifetimeMs);
    return { token, user };
  });
}

/** Deletes the sessions that match `condition`, and unlinks their devices. */
export async function revokeSessions(
  db: Database,
  condition: SQL,
): Promise<void> {
  const sessionIds = db
    .select({ id: sessions.id })
    .from(sessions)
    .where(condition);
  await db
    .update(devices)
    .set({ userId: null, sessionId: null })
    .where(inArray(devices.sessionId, sessionIds));
  await db.delete(sessions).where(condition);
}

export function revokeSession(db: Database, sessionId: string): Promise<void> {
  return revokeSessions(db, eq(sessions.id, sessionId));
}
