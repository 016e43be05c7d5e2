import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { devices } from '../devices/tables.js';
import { pushMessages, type PushMessageRow } from './tables.js';

/** Counts each device once for each public message, although a catch-up may send it again. */
export async function countReceipts(
  db: Database,
  messages: PushMessageRow[],
  deviceIds: string[],
): Promise<void> {
  for (const { id } of messages.filter(({ userId }) => userId === null)) {
    await db.transaction(async (transaction) => {
      const { rowCount } = await transaction
        .update(devices)
        .set({ lastReceivedMessageId: id })
        .where(
          and(
            sql`${devices.id} = any(${sql.param(deviceIds)}::uuid[])`,
            lt(devices.lastReceivedMessageId, id),
          ),
        );
      if (!rowCount) return;
      await transaction
        .update(pushMessages)
        .set({
          receivedCount: sql`${pushMessages.receivedCount} + ${rowCount}`,
        })
        .where(eq(pushMessages.id, id));
    });
  }
}

/** Adds the number of devices that received each row's message, or null for a row without one. */
export async function addReceivedCounts<
  Row extends { pushMessageId: number | null },
>(
  db: Database,
  rows: Row[],
): Promise<(Row & { receivedCount: number | null })[]> {
  const messages = await db
    .select({ id: pushMessages.id, receivedCount: pushMessages.receivedCount })
    .from(pushMessages)
    .where(
      inArray(
        pushMessages.id,
        rows.flatMap(({ pushMessageId }) => pushMessageId ?? []),
      ),
    );
  return rows.map((row) => ({
    ...row,
    receivedCount:
      messages.find(({ id }) => id === row.pushMessageId)?.receivedCount ??
      null,
  }));
}
