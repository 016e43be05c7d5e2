import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { prepareOnce } from '../../db/prepareOnce.js';
import { hashToken } from '../auth/tokens.js';
import { devices } from './tables.js';

const getDeviceStatement = prepareOnce((db) =>
  db
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_device_id'),
);

export async function findDeviceId(
  db: Database,
  deviceToken: string,
): Promise<string | null> {
  const [device] = await getDeviceStatement(db).execute({
    tokenHash: hashToken(deviceToken),
  });
  return device?.id ?? null;
}

/** Writes at most once an hour, so that a catch-up request seldom waits for a commit. */
export async function markDeviceSeen(
  db: Database,
  deviceId: string,
): Promise<void> {
  const cutoff = new Date(Date.now() - 60 * 60_000);
  await db
    .update(devices)
    .set({ lastSeenAt: new Date() })
    .where(and(eq(devices.id, deviceId), lt(devices.lastSeenAt, cutoff)));
}
