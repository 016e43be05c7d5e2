import type { Server } from 'node:http';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { NotificationListener } from '../../db/notifications.js';
import { devices } from '../devices/tables.js';
import { NEWS_CACHE_TOPIC } from '../news/tables.js';
import { acceptPushConnections, type Delivery } from './connections.js';
import { getLatestMessageId, listDeliverableMessages } from './messages.js';
import { pushMessageSchema } from './schemas.js';

export const HEARTBEAT_INTERVAL_MS = 25_000;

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

/** Relays push messages and news changes, from any process, to the devices connected to this one. */
export async function startPushGateway(
  server: Server,
  context: Context,
  listener: NotificationListener,
): Promise<{ stop(): Promise<void> }> {
  const { db, logger } = context;
  const connections = acceptPushConnections(server, context);
  let lastDeliveredId = await getLatestMessageId(db);
  let lastDelivery = Promise.resolve();
  let hasNewsChanged = false;
  let isStopped = false;

  async function deliverPendingFrames(): Promise<void> {
    if (isStopped) return;
    const rows = await listDeliverableMessages(db, lastDeliveredId);
    const deliveries: Delivery[] = [];
    for (const row of rows) {
      deliveries.push({
        frame: { type: 'message', message: pushMessageSchema.parse(row) },
        deviceIds: row.userId ? await findDeviceIds(db, row.userId) : undefined,
      });
    }
    if (hasNewsChanged) deliveries.push({ frame: { type: 'newsChanged' } });
    connections.send(deliveries);
    lastDeliveredId = rows.at(-1)?.id ?? lastDeliveredId;
    hasNewsChanged = false;
  }

  // Deliveries are chained to keep messages in order. The next heartbeat retries a failed one.
  function queueDelivery(): void {
    lastDelivery = lastDelivery
      .then(deliverPendingFrames)
      .catch((error: unknown) =>
        logger.error({ err: error }, 'push delivery failed'),
      );
  }

  function queueNewsChange(): void {
    hasNewsChanged = true;
    queueDelivery();
  }

  listener.events.on('push_message_added', queueDelivery);
  listener.events.on('content_changed', (topic) => {
    if (topic === NEWS_CACHE_TOPIC) queueNewsChange();
  });
  listener.events.on('reconnected', queueNewsChange);
  const heartbeatTimer = setInterval(() => {
    connections.sendHeartbeat();
    queueDelivery();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    async stop() {
      isStopped = true;
      clearInterval(heartbeatTimer);
      connections.close();
      await lastDelivery;
    },
  };
}
