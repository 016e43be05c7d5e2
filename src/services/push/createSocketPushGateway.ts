import type { CoreServices } from '../createCoreServices';
import type { DeviceService } from '../createDeviceService';
import { createEmitter } from '../createEmitter';
import { openPushSocket, type PushFrame } from './openPushSocket';
import type { PushGateway, PushMessage } from './PushGateway';

/** The production gateway: a WebSocket to our own server, and an HTTP catch-up. */
export function createSocketPushGateway(
  { adapters, api, reportError }: CoreServices,
  device: DeviceService,
): PushGateway {
  const newsChanges = createEmitter();
  const messageListeners: ((message: PushMessage) => Promise<void>)[] = [];
  let lastDelivery = Promise.resolve();
  let isCaughtUp = false;

  /** Deliveries share the cursor, so they run one at a time. */
  function enqueueDelivery(delivery: () => Promise<void>): Promise<void> {
    lastDelivery = lastDelivery.then(delivery, delivery);
    return lastDelivery;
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
    for (const message of items) await deliverMessage(message);
    device.store.setState({ pushCursor: cursor });
    isCaughtUp = true;
    await device.store.flush();
  }

  function handleFrame(frame: PushFrame): void {
    if (frame.type === 'newsChanged') newsChanges.emit();
    if (frame.type === 'ready') {
      isCaughtUp = false;
      enqueueDelivery(deliverMissedMessages).catch(reportError);
    }
    if (frame.type === 'message') {
      // After a failed catch-up, moving the cursor to this message would skip the missed ones.
      enqueueDelivery(() =>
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
    onNewsChange: newsChanges.subscribe,
    connect: () =>
      openPushSocket({
        createSocket: () =>
          new WebSocket(api.resolveUrl('/push').replace(/^http/, 'ws')),
        getDeviceToken: device.register,
        onFrame: handleFrame,
        onUnauthorized: device.resetRegistration,
        onError: reportError,
      }),
    catchUp: () => enqueueDelivery(deliverMissedMessages),
  };
}
