import type { PushTopic } from '../../domain/push/pushTopic';
import type { CoreServices } from '../createCoreServices';
import { followContentChanges } from './followContentChanges';
import type { PushGateway, PushMessage } from './PushGateway';

/** Shows the gateway's messages, and keeps it connected while the app runs online. */
export function setUpPush(
  core: CoreServices,
  gateway: PushGateway,
  isTopicEnabled: (topic: PushTopic) => boolean,
): void {
  const { adapters, connectionStore, content, lifecycle } = core;

  async function showMessage(message: PushMessage): Promise<void> {
    const { id, topic, title, body, link } = message;
    // A member's own questions change without a content frame.
    if (topic === 'questions') void content.revalidate();
    if (!isTopicEnabled(topic)) return;
    const { display } = await adapters.notifications.getPermissions();
    if (display !== 'granted') return;
    await adapters.notifications.display({
      id: `push-${id}`,
      channel: 'news',
      title,
      body,
      link,
    });
  }

  function keepConnected(): () => void {
    let disconnect: (() => void) | undefined;
    function updateConnection(isOnline: boolean): void {
      disconnect?.();
      disconnect = isOnline ? gateway.connect() : undefined;
    }
    updateConnection(connectionStore.getState().isOnline);
    const unsubscribe = connectionStore.subscribe(({ isOnline }) =>
      updateConnection(isOnline),
    );
    return () => {
      unsubscribe();
      disconnect?.();
    };
  }

  gateway.onMessage(showMessage);
  followContentChanges(core, gateway);
  lifecycle.addForegroundService(keepConnected);
  lifecycle.addRefreshTask(() => gateway.catchUp());
}
