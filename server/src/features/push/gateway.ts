import type { Server } from 'node:http';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.js';
import type { Database } from '../../db/database.js';
import type { NotificationListener } from '../../db/notifications.js';
import { devices } from '../devices/tables.js';
import { NEWS_CACHE_TOPIC } from '../news/tables.js';
import { acceptPushConnections } from './connections.js';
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
): Promise<{ stop(): void }> {
  const { db, logger } = context;
  const connections = acceptPushConnections(server, context);
  let lastDeliveredId = await getLatestMessageId(db);
  let lastDelivery = Promise.resolve();

  async function deliverNewMessages(): Promise<void> {
    for (const row of await listDeliverableMessages(db, lastDeliveredId)) {
      connections.send(
        { type: 'message', message: pushMessageSchema.parse(row) },
        row.userId ? await findDeviceIds(db, row.userId) : undefined,
      );
      lastDeliveredId = row.id;
    }
  }

  // Deliveries are chained to keep messages in order. The next heartbeat retries a failed one.
  function queueDelivery(): void {
    lastDelivery = lastDelivery
      .then(deliverNewMessages)
      .catch((error: unknown) =>
        logger.error({ err: error }, 'push delivery failed'),
      );
  }

  listener.events.on('push_message_added', queueDelivery);
  listener.events.on('content_changed', (topic) => {
    if (topic === NEWS_CACHE_TOPIC) connections.send({ type: 'newsChanged' });
  });
  listener.events.on('reconnected', () => {
    connections.send({ type: 'newsChanged' });
    queueDelivery();
  });
  const heartbeatTimer = setInterval(() => {
    connections.sendHeartbeat();
    queueDelivery();
  }, HEARTBEAT_INTERVAL_MS);

  return {
    stop() {
      clearInterval(heartbeatTimer);
      connections.close();
    },
  };
}
