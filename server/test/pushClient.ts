import { once } from 'node:events';
import { onTestFinished, vi } from 'vitest';
import { WebSocket, type ClientOptions } from 'ws';
import type { ServerFrame } from '../src/features/push/schemas.js';

export interface PushClient {
  socket: WebSocket;
  /** Every frame received so far. */
  frames: ServerFrame[];
  waitForFrame(type: ServerFrame['type']): Promise<ServerFrame>;
}

/** Opens /push without authenticating. The socket is closed when the test ends. */
export async function openPushSocket(
  serverUrl: string,
  options?: ClientOptions,
): Promise<PushClient> {
  const socket = new WebSocket(`${serverUrl}/push`, options);
  const frames: ServerFrame[] = [];
  socket.on('message', (data) => frames.push(JSON.parse(String(data))));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    socket,
    frames,
    waitForFrame: (type) =>
      vi.waitUntil(() => frames.find((frame) => frame.type === type), {
        timeout: 15_000,
        interval: 10,
      }) as Promise<ServerFrame>,
  };
}

/** Without `protocolVersion`, it connects as the app 1.0.0 does. */
export async function connectPushClient(
  serverUrl: string,
  deviceToken: string,
  {
    protocolVersion,
    ...options
  }: ClientOptions & { protocolVersion?: number } = {},
): Promise<PushClient> {
  const client = await openPushSocket(serverUrl, options);
  client.socket.send(
    JSON.stringify({ type: 'authenticate', deviceToken, protocolVersion }),
  );
  await client.waitForFrame('ready');
  return client;
}
