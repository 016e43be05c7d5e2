import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { sessions, users, type User } from './tables.js';
import { generateToken, hashToken } from './tokens.js';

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

export async function findSessionUser(
  db: Database,
  token: string,
): Promise<SessionUser | null> {
  const [row] = await db
    .select({ user: users, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, hashToken(token)),
        gt(sessions.expiresAt, new Date()),
        eq(users.isActive, true),
      ),
    );
  return row ? { ...row.user, sessionId: row.sessionId } : null;
}

export async function deleteSession(
  db: Database,
  sessionId: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, sessionId));
}
