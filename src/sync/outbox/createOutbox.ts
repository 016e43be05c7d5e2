import { VISITOR_ID } from '../../domain/records/memberRecord';
import type { CoreServices } from '../../services/createCoreServices';
import type { SessionService } from '../../services/session/createSessionService';
import {
  createAttemptStore,
  createOutboxStore,
  updateItems,
  type AttemptStore,
  type OutboxItem,
  type OutboxStore,
} from '../../store/outboxStore';
import { createRetryingTask } from '../createRetryingTask';
import { createDelivery, type Delivery } from './createDelivery';
import type { OutboxHandler, OutboxQueue } from './outboxTypes';

export interface Outbox {
  store: OutboxStore;
  attemptStore: AttemptStore;
  /** Call it once per kind. Kinds are sent independently, so a slow upload delays no question. */
  createQueue<Payload>(handler: OutboxHandler<Payload>): OutboxQueue<Payload>;
}

function isUnsent(item: OutboxItem, ownerId: string): boolean {
  return item.ownerId === ownerId && item.state !== 'finished';
}

export function createOutbox(
  core: CoreServices,
  session: SessionService,
): Outbox {
  const store = createOutboxStore(core.storeContext);
  const attemptStore = createAttemptStore();
  const deliveries: Delivery[] = [];

  function adoptVisitorItems(): void {
    const ownerId = session.getOwnerId();
    if (ownerId === VISITOR_ID) return;
    updateItems(store, (item) => isUnsent(item, VISITOR_ID), { ownerId });
  }

  async function storeItem(
    values: Pick<OutboxItem, 'id' | 'kind' | 'payload'>,
  ): Promise<void> {
    await core.waitUntilLoaded();
    const { items } = store.getState();
    const previous = items.find(({ id }) => id === values.id);
    if (previous && previous.state !== 'rejected') return store.flush();

    const item: OutboxItem = {
      ...values,
      ownerId: session.getOwnerId(),
      createdAt: new Date().toISOString(),
      state: 'queued',
      isAttempted: false,
    };
    store.setState({
      items: [...items.filter((other) => other !== previous), item],
    });
    try {
      await store.flush();
    } catch (error) {
      // The form keeps the text, so the item must not also be sent.
      const others = store.getState().items.filter(({ id }) => id !== item.id);
      store.setState({ items: previous ? [...others, previous] : others });
      throw error;
    }
  }

  async function discardItems(
    predicate: (item: OutboxItem) => boolean,
  ): Promise<void> {
    updateItems(store, predicate, { state: 'finished' });
    for (const delivery of deliveries) delivery.abortObsoleteRequest();
    for (const delivery of deliveries) await delivery.cleanUpFinishedItems();
    await store.flush();
  }

  function createQueue<Payload>(
    handler: OutboxHandler<Payload>,
  ): OutboxQueue<Payload> {
    const { kind } = handler;
    const dependencies = { core, session, store, attemptStore };
    const delivery = createDelivery(dependencies, handler);
    const task = createRetryingTask(core, delivery.sendQueuedItems);
    deliveries.push(delivery);
    session.onChange(() => {
      delivery.abortObsoleteRequest();
      void task.run();
    });

    return {
      kind,
      async enqueue(id, payload) {
        await storeItem({ id, kind, payload });
        void task.run();
      },
      listItems: () =>
        store
          .getState()
          .items.filter(
            (item): item is OutboxItem<Payload> =>
              item.kind === kind &&
              item.state !== 'withdrawn' &&
              isUnsent(item, session.getOwnerId()),
          ),
      retry(id) {
        updateItems(
          store,
          (item) => item.id === id && item.state === 'rejected',
          { state: 'queued', rejection: undefined },
        );
        return task.run();
      },
      async discard(id) {
        const hasId = (item: OutboxItem): boolean => item.id === id;
        if (
          store
            .getState()
            .items.some((item) => hasId(item) && !item.isAttempted)
        ) {
          await discardItems(hasId);
          return true;
        }
        updateItems(store, hasId, { state: 'withdrawn' });
        delivery.abortObsoleteRequest();
        await store.flush();
        await task.run();
        return !store.getState().items.some(hasId);
      },
    };
  }

  // Also at launch, in case the process died during a sign-in.
  core.storeContext.trackLoading(
    Promise.all([store.loaded, session.store.loaded]).then(adoptVisitorItems),
  );
  session.onChange(adoptVisitorItems);
  session.addMemberData({
    hasUnsentData: (userId) =>
      store.getState().items.some((item) => isUnsent(item, userId)),
    removeData: (userId) => discardItems((item) => item.ownerId === userId),
    copyData(fromUserId, toUserId) {
      updateItems(store, (item) => isUnsent(item, fromUserId), {
        ownerId: toUserId,
      });
      return store.flush();
    },
  });

  return { store, attemptStore, createQueue };
}
