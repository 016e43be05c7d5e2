import pLimit from 'p-limit';
import type { CoreServices } from '../createCoreServices';
import type { DeviceService } from '../createDeviceService';
import { createEmitter } from '../createEmitter';
import { openPushSocket, type PushFrame } from './openPushSocket';
import type { ContentFrame, PushGateway, PushMessage } from './PushGateway';

/** The production gateway: a WebSocket to our own server, and an HTTP catch-up. */
export function createSocketPushGateway(
  { adapters, api, reportError }: CoreServices,
  device: DeviceService,
): PushGateway {
  const contentFrames = createEmitter<ContentFrame>();
  const messageListeners: ((message: PushMessage) => Promise<void>)[] = [];
  // Deliveries share the cursor, so they run one at a time.
  const limitDelivery = pLimit(1);
  let isCaughtUp = false;
  let maxDelayMs = 0;

  function emitMissedChange(): void {
    contentFrames.emit({ type: 'contentChanged', maxDelayMs });
  }

  async function deliverMessage(message: PushMessage): Promise<void> {
    if (message.id <= (device.store.getState().pushCursor ?? 0)) return;
    await Promise.all(messageListeners.map((listener) => listener(message)));
    device.store.setState({ pushCursor: message.id });
  }

  async function deliverMissedMessages(): Promise<void> {
    await device.register();
    const { items, cursor } = await api.get('/push/messages', {
      query: { after: device.store.getState().pushCursor ?? undefined },
    });
    if (items.length > 0) emitMissedChange();
    for (const message of items) await deliverMessage(message);
    device.store.setState({ pushCursor: cursor });
    isCaughtUp = true;
    await device.store.flush();
  }

  function handleFrame(frame: PushFrame, isReconnection: boolean): void {
    if (frame.type === 'newsItem' || frame.type === 'contentChanged') {
      contentFrames.emit(frame);
    }
    if (frame.type === 'ready') {
      maxDelayMs = frame.maxDelayMs;
      if (isReconnection) emitMissedChange();
      isCaughtUp = false;
      limitDelivery(deliverMissedMessages).catch(reportError);
    }
    if (frame.type === 'message') {
      // After a failed catch-up, moving the cursor to this message would skip the missed ones.
      limitDelivery(() =>
        isCaughtUp ? deliverMessage(frame.message) : deliverMissedMessages(),
      ).catch(reportError);
    }
  }

  return {
    async register() {
      await device.store.loaded;
      return device.store.getState().id;
    },
    onMessage: (listener) => void messageListeners.push(listener),
    onOpen: (listener) => adapters.notifications.onPress(listener),
    onContentFrame: contentFrames.subscribe,
    connect: () =>
      openPushSocket({
        createSocket: () =>
          new WebSocket(api.resolveUrl('/push').replace(/^http/, 'ws')),
        getDeviceToken: device.register,
        onFrame: handleFrame,
        onUnauthorized: device.resetRegistration,
        onError: reportError,
      }),
    catchUp: () => limitDelivery(deliverMissedMessages),
  };
}
