import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { createApp } from './app.js';
import type { Context } from './context.js';
import { startNotificationListener } from './db/notifications.js';
import { startPushGateway } from './features/push/gateway.js';
import { createMessageClasses } from './http/messageClasses.js';
import {
  createResponseCache,
  type ResponseCache,
} from './http/responseCache.js';

/** Long enough for a 1 GB upload; the idle timeout ends a stalled one. */
const REQUEST_TIMEOUT_MS = 3 * 60 * 60_000;
const IDLE_TIMEOUT_MS = 120_000;
/** Above the 60 s after which common reverse proxies close an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface HttpServer {
  port: number;
  cache: ResponseCache;
  /** Refuses new connections and waits for running requests. */
  stop(): Promise<void>;
}

export async function startHttpServer(context: Context): Promise<HttpServer> {
  const listener = await startNotificationListener(context);
  const cache = createResponseCache(listener);
  const app = createApp({ context, listener, cache });
  const server = createServer(
    {
      ...createMessageClasses(app),
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    app,
  );
  server.setTimeout(IDLE_TIMEOUT_MS);
  const pushGateway = await startPushGateway(server, context, listener);
  server.listen(context.config.port, context.config.host);
  await once(server, 'listening');

  return {
    port: (server.address() as AddressInfo).port,
    cache,
    async stop() {
      await pushGateway.stop();
      // A keep-alive connection stays open after its last response.
      const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
      const deadlineTimer = setTimeout(
        () => server.closeAllConnections(),
        SHUTDOWN_TIMEOUT_MS,
      );
      await promisify(server.close.bind(server))();
      clearInterval(idleTimer);
      clearTimeout(deadlineTimer);
      await listener.stop();
    },
  };
}
