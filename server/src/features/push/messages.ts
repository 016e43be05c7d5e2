import { and, eq, gt, isNull, max, or, sql, type SQL } from 'drizzle-orm';
import { getOnlyRow, type Database } from '../../db/database.js';
import { acquireAdvisoryLock } from '../../db/locks.js';
import { sendNotification } from '../../db/notifications.js';
import { DAY_MS } from '../../durations.js';
import { newsItems } from '../news/tables.js';
import { pushMessages, type PushMessageRow } from './tables.js';

const RETENTION_MS = 3 * DAY_MS;

export function getRetentionCutoff(): Date {
  return new Date(Date.now() - RETENTION_MS);
}

/**
 * Raises the next id to the number of seconds since 2026. A restore rewinds the sequence, and an
 * id at or below a phone's cursor would never be shown. An `integer` holds this until 2094.
 */
async function advanceIdSequence(transaction: Database): Promise<void> {
  await transaction.execute(sql`
    select setval('push_messages_id_seq', greatest(
      last_value, extract(epoch from clock_timestamp() - '2026-01-01Z')::integer
    )) from push_messages_id_seq`);
}

/** Sends a message to every device, or to those of `userId`, when `transaction` commits. Returns its id. */
export async function sendPushMessage(
  transaction: Database,
  message: typeof pushMessages.$inferInsert,
): Promise<number> {
  // Held until the commit, so that ids become visible in order and a cursor skips none.
  await acquireAdvisoryLock(transaction, 'push_messages');
  await advanceIdSequence(transaction);
  const rows = await transaction
    .insert(pushMessages)
    .values(message)
    .returning();
  await sendNotification(transaction, 'push_message_added');
  return getOnlyRow(rows).id;
}

export async function getLatestMessageId(db: Database): Promise<number> {
  const rows = await db.select({ id: max(pushMessages.id) }).from(pushMessages);
  return getOnlyRow(rows).id ?? 0;
}

/** Lists the messages after `afterId` that are still worth delivering, oldest first. */
export function listDeliverableMessages(
  db: Database,
  afterId: number,
  condition?: SQL,
): Promise<PushMessageRow[]> {
  // A join would hash every news item, although few messages have one.
  const newsStatus = db
    .select({ status: newsItems.status })
    .from(newsItems)
    .where(eq(newsItems.id, pushMessages.newsItemId));
  return db
    .select()
    .from(pushMessages)
    .where(
      and(
        gt(pushMessages.id, afterId),
        gt(pushMessages.createdAt, getRetentionCutoff()),
        or(isNull(pushMessages.newsItemId), eq(newsStatus, 'published')),
        condition,
      ),
    )
    .orderBy(pushMessages.id);
}
