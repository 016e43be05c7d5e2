import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { hashToken } from '../auth/tokens.js';
import { devices } from './tables.js';

export async function findDeviceId(
  db: Database,
  deviceToken: string,
): Promise<string | null> {
  const [device] = await db
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.tokenHash, hashToken(deviceToken)));
  return device?.id ?? null;
}

export async function markDeviceSeen(
  db: Database,
  deviceId: string,
): Promise<void> {
  await db
    .update(devices)
    .set({ lastSeenAt: new Date() })
    .where(eq(devices.id, deviceId));
}
