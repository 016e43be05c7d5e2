import { EventEmitter } from 'node:events';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import type { Context } from '../context.js';
import type { Database } from './database.js';

const CHANNELS = [
  'content_changed',
  'news_item_changed',
  'push_message_added',
] as const;
const RECONNECT_DELAY_MS = 500;
const PROBE_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 5_000;

type Channel = (typeof CHANNELS)[number];

type ListenerEvents = Record<Channel, [payload: string]> & {
  /** Notifications sent between these two events are lost. */
  disconnected: [];
  reconnected: [];
};

export interface NotificationListener {
  events: EventEmitter<ListenerEvents>;
  isConnected(): boolean;
  /** Resolves once the notifications committed so far have been emitted. Never rejects. */
  flush(): Promise<void>;
  stop(): Promise<void>;
}

/** Notifies every process when the transaction commits. `payload` must be under 8,000 bytes. */
export async function sendNotification(
  db: Database,
  channel: Channel,
  payload = '',
): Promise<void> {
  await db.execute(sql`select pg_notify(${channel}, ${payload})`);
}

/** Holds the LISTEN connection of this process, and reopens it when it fails. */
export async function startNotificationListener({
  config,
  logger,
}: Context): Promise<NotificationListener> {
  const events = new EventEmitter<ListenerEvents>();
  let activeClient: pg.Client | null = null;
  let lastFlush = Promise.resolve();
  let isStopped = false;

  async function connect(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    client.on('error', (error) => handleFailure(client, error));
    client.on('notification', ({ channel, payload = '' }) =>
      events.emit(channel as Channel, payload),
    );
    try {
      await client.connect();
      await client.query(CHANNELS.map((name) => `listen ${name}`).join(';'));
    } catch (error) {
      await client.end();
      throw error;
    }
    if (isStopped) await client.end();
    else activeClient = client;
  }

  function scheduleReconnection(): void {
    setTimeout(() => {
      if (isStopped) return;
      connect().then(() => events.emit('reconnected'), scheduleReconnection);
    }, RECONNECT_DELAY_MS).unref();
  }

  function handleFailure(client: pg.Client, error: unknown): void {
    if (client !== activeClient) return;
    logger.warn({ err: error }, 'notification listener disconnected');
    activeClient = null;
    void client.end();
    events.emit('disconnected');
    scheduleReconnection();
  }

  // PostgreSQL delivers pending notifications before it completes a query.
  // Calls are chained because a client runs one query at a time.
  function flush(): Promise<void> {
    lastFlush = lastFlush.then(async () => {
      const client = activeClient;
      await client
        ?.query('select 1')
        .catch((error: unknown) => handleFailure(client, error));
    });
    return lastFlush;
  }

  await connect();
  // A half-open connection raises no error until it is used.
  const probeTimer = setInterval(flush, PROBE_INTERVAL_MS).unref();

  return {
    events,
    isConnected: () => activeClient !== null,
    flush,
    async stop() {
      isStopped = true;
      clearInterval(probeTimer);
      const client = activeClient;
      activeClient = null;
      await client?.end();
    },
  };
}
