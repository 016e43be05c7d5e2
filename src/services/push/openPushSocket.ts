import type { ContentFrame, PushMessage } from './PushGateway';

export type PushFrame =
  | ContentFrame
  | { type: 'heartbeat' }
  | { type: 'ready'; maxDelayMs: number }
  | { type: 'message'; message: PushMessage };

export interface PushSocketOptions {
  createSocket: () => WebSocket;
  getDeviceToken: () => Promise<string>;
  /** `isReconnection` is true once a socket has been lost, and the frames sent meanwhile with it. */
  onFrame: (frame: PushFrame, isReconnection: boolean) => void;
  onUnauthorized: () => void;
  onError: (error: unknown) => void;
}

const PROTOCOL_VERSION = 2;
/** The server sends a heartbeat every 25 s, so this allows one to be lost. */
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** Keeps an authenticated WebSocket open until the returned function is called. */
export function openPushSocket(options: PushSocketOptions): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isClosed = false;
  let isReconnection = false;

  function disposeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(): void {
    disposeSocket();
    if (isClosed) return;
    isReconnection = true;
    const maxDelayMs = Math.min(
      MAX_RECONNECT_DELAY_MS,
      MIN_RECONNECT_DELAY_MS * 2 ** ++failureCount,
    );
    // The jitter keeps all devices from returning at once after a server restart.
    timer = setTimeout(connect, maxDelayMs * (0.5 + Math.random() / 2));
  }

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  function openSocket(deviceToken: string): void {
    if (isClosed) return;
    socket = options.createSocket();
    restartIdleTimer();
    socket.onopen = () =>
      socket?.send(
        JSON.stringify({
          type: 'authenticate',
          deviceToken,
          protocolVersion: PROTOCOL_VERSION,
        }),
      );
    socket.onmessage = (event) => {
      failureCount = 0;
      restartIdleTimer();
      options.onFrame(
        JSON.parse(event.data as string) as PushFrame,
        isReconnection,
      );
    };
    socket.onclose = (event) => {
      if (event.code === UNAUTHORIZED_CLOSE_CODE) options.onUnauthorized();
      scheduleReconnect();
    };
  }

  function connect(): void {
    options
      .getDeviceToken()
      .then(openSocket)
      .catch((error: unknown) => {
        options.onError(error);
        scheduleReconnect();
      });
  }

  connect();
  return () => {
    isClosed = true;
    disposeSocket();
  };
}
