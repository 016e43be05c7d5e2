import type { IncomingMessage, Server } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocket, WebSocketServer, type RawData } from 'ws';
import type { z } from 'zod';
import type { Context } from '../../context.js';
import { findDeviceId } from '../devices/queries.js';
import { authenticateFrameSchema, type ServerFrame } from './schemas.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
const MAX_CLIENT_FRAME_BYTES = 1024;
/** Spreads the requests that a change causes at about 170 a second in each process. */
const DELAY_PER_CONNECTION_MS = 6;
const CLOSE_UNAUTHORIZED = 4401;
const CLOSE_INTERNAL_ERROR = 1011;

interface Connection {
  deviceId: string;
  transport: Duplex;
  isAwaitingPong: boolean;
  isLegacy: boolean;
  /** Set while a legacy device waits for its `newsChanged`. */
  newsChangeTimer?: NodeJS.Timeout;
}

export interface Delivery {
  frame: ServerFrame;
  /** The only recipients. Defaults to every authenticated device. */
  deviceIds?: Set<string>;
  skipsLegacy?: boolean;
}

export interface PushConnections {
  send(deliveries: Delivery[]): void;
  /** Sends `newsChanged` to each legacy device after a random delay, since it reloads its feed at once. */
  scheduleLegacyNewsChange(): void;
  getMaxDelayMs(): number;
  listDeviceIds(): string[];
  /** Drops the sockets that did not answer the previous heartbeat, and sends the next. */
  sendHeartbeat(): void;
  close(): void;
}

function parseAuthentication(
  data: RawData,
): z.infer<typeof authenticateFrameSchema> | null {
  try {
    return authenticateFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  socket.send(JSON.stringify(frame));
}

/** Accepts and authenticates the WebSocket connections at /push. */
export function acceptPushConnections(
  server: Server,
  { db, logger }: Context,
): PushConnections {
  const connections = new Map<WebSocket, Connection>();
  const webSocketServer = new WebSocketServer({
    noServer: true,
    path: '/push',
    maxPayload: MAX_CLIENT_FRAME_BYTES,
  });

  function getMaxDelayMs(): number {
    return connections.size * DELAY_PER_CONNECTION_MS;
  }

  async function authenticate(
    socket: WebSocket,
    transport: Duplex,
    data: RawData,
  ): Promise<void> {
    const frame = parseAuthentication(data);
    const deviceId = frame && (await findDeviceId(db, frame.deviceToken));
    if (!deviceId) return socket.close(CLOSE_UNAUTHORIZED);
    if (socket.readyState !== WebSocket.OPEN) return;

    const connection = {
      deviceId,
      transport,
      isAwaitingPong: false,
      isLegacy: frame.protocolVersion < 2,
    };
    connections.set(socket, connection);
    socket.on('pong', () => (connection.isAwaitingPong = false));
    sendFrame(socket, { type: 'ready', maxDelayMs: getMaxDelayMs() });
  }

  function handleConnection(socket: WebSocket, request: IncomingMessage): void {
    // Not 4401, which would make a slow client discard its valid token.
    const timer = setTimeout(
      () => socket.terminate(),
      AUTHENTICATION_TIMEOUT_MS,
    );
    socket.on('error', (error) => logger.debug({ err: error }, 'socket error'));
    socket.on('close', () => {
      clearTimeout(timer);
      clearTimeout(connections.get(socket)?.newsChangeTimer);
      connections.delete(socket);
    });
    socket.once('message', (data) => {
      clearTimeout(timer);
      authenticate(socket, request.socket, data).catch((error: unknown) => {
        logger.error({ err: error }, 'socket authentication failed');
        socket.close(CLOSE_INTERNAL_ERROR);
      });
    });
  }

  function send(deliveries: Delivery[]): void {
    if (deliveries.length === 0) return;
    const encodedDeliveries = deliveries.map((delivery) => ({
      ...delivery,
      bytes: Buffer.from(JSON.stringify(delivery.frame)),
    }));
    for (const [socket, { deviceId, transport, isLegacy }] of connections) {
      // System calls dominate a fan-out, and corking makes one per device.
      transport.cork();
      for (const { bytes, deviceIds, skipsLegacy } of encodedDeliveries) {
        if (skipsLegacy && isLegacy) continue;
        if (deviceIds?.has(deviceId) ?? true)
          socket.send(bytes, { binary: false });
      }
      transport.uncork();
    }
  }

  server.on('upgrade', (request, socket, head) =>
    webSocketServer.handleUpgrade(request, socket, head, handleConnection),
  );

  return {
    send,
    getMaxDelayMs,
    listDeviceIds: () =>
      [...connections.values()].map(({ deviceId }) => deviceId),
    scheduleLegacyNewsChange() {
      for (const [socket, connection] of connections) {
        if (!connection.isLegacy) continue;
        connection.newsChangeTimer ??= setTimeout(() => {
          connection.newsChangeTimer = undefined;
          sendFrame(socket, { type: 'newsChanged' });
        }, Math.random() * getMaxDelayMs());
      }
    },
    sendHeartbeat() {
      for (const [socket, connection] of connections) {
        if (connection.isAwaitingPong) socket.terminate();
        else socket.ping();
        connection.isAwaitingPong = true;
      }
      // A client cannot observe pings, so it gets a frame too.
      send([{ frame: { type: 'heartbeat' } }]);
    },
    close() {
      webSocketServer.close();
      for (const socket of webSocketServer.clients) socket.terminate();
    },
  };
}
