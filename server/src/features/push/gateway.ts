import type { Server } from 'node:http';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { NotificationListener } from '../../db/notifications.js';
import { devices } from '../devices/tables.js';
import { findPublishedNewsItem } from '../news/queries.js';
import { newsItemSchema } from '../news/schemas.js';
import { NEWS_CACHE_TOPIC } from '../news/tables.js';
import { acceptPushConnections, type Delivery } from './connections.js';
import { getLatestMessageId, listDeliverableMessages } from './messages.js';
import { countReceipts } from './receipts.js';
import { pushMessageSchema, type ServerFrame } from './schemas.js';

export const HEARTBEAT_INTERVAL_MS = 25_000;
const RETRY_DELAY_MS = 1000;

async function findDeviceIds(
  db: Database,
  userId: string,
): Promise<Set<string>> {
  const rows = await db
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.userId, userId));
  return new Set(rows.map(({ id }) => id));
}

async function createNewsFrame(db: Database, id: string): Promise<ServerFrame> {
  const item = await findPublishedNewsItem(db, id);
  return { type: 'newsItem', id, item: item && newsItemSchema.parse(item) };
}

/** Relays push messages and content changes, from any process, to the devices connected to this one. */
export async function startPushGateway(
  server: Server,
  context: Context,
  listener: NotificationListener,
): Promise<{ stop(): Promise<void> }> {
  const { db, logger } = context;
  const connections = acceptPushConnections(server, context);
  // One delivery at a time keeps messages in order.
  const limit = pLimit(1);
  const changedNewsIds = new Set<string>();
  const changedTopics = new Set<string>();
  let lastDeliveredId = await getLatestMessageId(db);
  let isStopped = false;

  async function deliverPendingFrames(): Promise<void> {
    if (isStopped) return;
    const rows = await listDeliverableMessages(db, lastDeliveredId);
    const deliveries: Delivery[] = [];
    // An item precedes its notification, so that a tap finds it on the phone.
    for (const id of changedNewsIds) {
      changedNewsIds.delete(id);
      deliveries.push({
        frame: await createNewsFrame(db, id),
        skipsLegacy: true,
      });
    }
    for (const row of rows) {
      deliveries.push({
        frame: { type: 'message', message: pushMessageSchema.parse(row) },
        deviceIds: row.userId ? await findDeviceIds(db, row.userId) : undefined,
      });
    }
    if (changedTopics.size > 0) {
      const maxDelayMs = connections.getMaxDelayMs();
      deliveries.push({
        frame: { type: 'contentChanged', maxDelayMs },
        skipsLegacy: true,
      });
    }
    connections.send(deliveries);
    if (changedTopics.has(NEWS_CACHE_TOPIC))
      connections.scheduleLegacyNewsChange();
    changedTopics.clear();
    lastDeliveredId = rows.at(-1)?.id ?? lastDeliveredId;
    await countReceipts(db, rows, connections.listDeviceIds());
  }

  function queueDelivery(): void {
    if (limit.pendingCount > 0) return;
    limit(deliverPendingFrames).catch((error: unknown) => {
      logger.error({ err: error }, 'push delivery failed');
      setTimeout(queueDelivery, RETRY_DELAY_MS).unref();
    });
  }

  function queueContentChange(topic: string): void {
    changedTopics.add(topic);
    queueDelivery();
  }

  listener.events.on('push_message_added', queueDelivery);
  listener.events.on('content_changed', queueContentChange);
  listener.events.on('news_item_changed', (id) => {
    changedNewsIds.add(id);
    queueDelivery();
  });
  listener.events.on('reconnected', () => queueContentChange(NEWS_CACHE_TOPIC));
  const heartbeatTimer = setInterval(() => {
    connections.sendHeartbeat();
    queueDelivery();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      isStopped = true;
      clearInterval(heartbeatTimer);
      connections.close();
      // Waits for the running delivery.
      await limit(() => undefined);
    },
  };
}
