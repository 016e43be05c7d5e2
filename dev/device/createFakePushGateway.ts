import type { CoreServices } from '../../src/services/createCoreServices';
import { createEmitter } from '../../src/services/createEmitter';
import type {
  ContentFrame,
  PushGateway,
  PushMessage,
} from '../../src/services/push/PushGateway';
import type { NewsItem } from '../../src/services/queries/newsQueries';

export interface FakePushGateway extends PushGateway {
  /** Emits the push that the server sends when an editor notifies `item`. */
  emitNewsPush(
    item: Pick<NewsItem, 'id' | 'category' | 'title'>,
  ): Promise<void>;
}

/** A gateway that emits on demand. With `realGateway`, it also relays the server's messages. */
export function createFakePushGateway(
  { adapters }: CoreServices,
  realGateway?: PushGateway,
): FakePushGateway {
  const contentFrames = createEmitter<ContentFrame>();
  const listeners: ((message: PushMessage) => Promise<void>)[] = [];
  let messageCount = 0;
  realGateway?.onContentFrame(contentFrames.emit);
  return {
    register: async () => 'fake-push-token',
    onOpen: (listener) => adapters.notifications.onPress(listener),
    connect: () => () => undefined,
    catchUp: async () => undefined,
    ...realGateway,
    onContentFrame: contentFrames.subscribe,
    onMessage(listener) {
      listeners.push(listener);
      realGateway?.onMessage(listener);
    },
    async emitNewsPush({ id, category, title }) {
      const message: PushMessage = {
        // Negative, so that it never replaces a notification of the server.
        id: -++messageCount,
        topic: category,
        title,
        body: 'Touchez pour lire l’actualité.',
        link: `oulfa://news/${id}`,
      };
      contentFrames.emit({ type: 'contentChanged', maxDelayMs: 0 });
      await Promise.all(listeners.map((listener) => listener(message)));
    },
  };
}
