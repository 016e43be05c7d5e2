import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { revokeSession, type SessionUser } from '../auth/sessions.js';
import { adoptVisitorRequests } from '../partnerRequests/queries.js';
import { devices } from './tables.js';

/** Revokes the device's previous session, which completes a sign-out made offline. */
export async function linkDevice(
  db: Database,
  deviceId: string,
  user: SessionUser | null,
): Promise<void> {
  const isDevice = eq(devices.id, deviceId);
  const [device] = await db.select().from(devices).where(isDevice);
  if (device?.sessionId && device.sessionId !== user?.sessionId) {
    await revokeSession(db, device.sessionId);
  }
  await db
    .update(devices)
    .set({ userId: user?.id ?? null, sessionId: user?.sessionId ?? null })
    .where(isDevice);
  if (user) await adoptVisitorRequests(db, deviceId, user.id);
}
