import {
  ApiError,
  getErrorMessage,
  hasStatus,
  isRetryableError,
} from '../../services/api/ApiError';
import type { CoreServices } from '../../services/createCoreServices';
import type { SessionService } from '../../services/session/createSessionService';
import {
  removeItem,
  updateItems,
  type AttemptStore,
  type DeliveryAttempt,
  type OutboxItem,
  type OutboxRejection,
  type OutboxStore,
} from '../../store/outboxStore';
import type { OutboxHandler } from './outboxTypes';

export interface DeliveryDependencies {
  core: CoreServices;
  session: SessionService;
  store: OutboxStore;
  attemptStore: AttemptStore;
}

export interface Delivery {
  /** Tries each queued item once. Rejects afterwards if one of them should be retried. */
  sendQueuedItems(): Promise<void>;
  cleanUpFinishedItems(): Promise<void>;
  /** Aborts the request in flight, if its item may no longer be sent. */
  abortObsoleteRequest(): void;
}

function toRejection(error: unknown): OutboxRejection {
  return error instanceof ApiError
    ? error.body
    : { code: 'unexpected', message: getErrorMessage(error) };
}

/** Sends the items of `handler.kind`, in the order in which they were queued. */
export function createDelivery(
  { core, session, store, attemptStore }: DeliveryDependencies,
  handler: OutboxHandler<unknown>,
): Delivery {
  let request: { item: OutboxItem; controller: AbortController } | undefined;

  function listItems(state: OutboxItem['state']): OutboxItem[] {
    return store
      .getState()
      .items.filter((item) => item.kind === handler.kind)
      .filter((item) => item.state === state);
  }

  function canSend(item: OutboxItem): boolean {
    return (
      listItems('queued').includes(item) &&
      item.ownerId === session.getOwnerId() &&
      session.getStatus() !== 'expired'
    );
  }

  async function sendItem(item: OutboxItem): Promise<void> {
    const controller = new AbortController();
    const setAttempt = (attempt?: DeliveryAttempt): void =>
      attemptStore.setState({ [item.id]: attempt });
    const setState = (update: Partial<OutboxItem>): void =>
      updateItems(store, (other) => other === item, update);

    request = { item, controller };
    setAttempt({ status: 'sending', uploadRatio: 0 });
    try {
      await handler.send(item, {
        signal: controller.signal,
        onUploadProgress: ({ progress = 0 }) => {
          if (request?.controller !== controller) return;
          setAttempt({ status: 'sending', uploadRatio: progress });
        },
      });
      setState({ state: 'finished' });
      setAttempt(undefined);
    } catch (error) {
      setAttempt(undefined);
      if (controller.signal.aborted || !canSend(item)) return;
      if (isRetryableError(error) || hasStatus(error, 401)) {
        setAttempt({ status: 'failed', uploadRatio: 0 });
        throw error;
      }
      if (!(error instanceof ApiError)) core.reportError(error);
      setState({ state: 'rejected', rejection: toRejection(error) });
    } finally {
      request = undefined;
    }
  }

  async function cleanUpFinishedItems(): Promise<void> {
    for (const item of listItems('finished')) {
      // Stored first: after a crash, a queued item must still find its file.
      await store.flush();
      await handler.cleanUp?.(item);
      if (listItems('finished').includes(item)) removeItem(store, item.id);
    }
  }

  return {
    cleanUpFinishedItems,
    async sendQueuedItems() {
      const errors: unknown[] = [];
      for (const item of listItems('queued')) {
        await store.flush();
        if (!canSend(item)) continue;
        await sendItem(item).catch((error: unknown) => errors.push(error));
      }
      await cleanUpFinishedItems();
      if (errors.length > 0) throw errors[0];
    },
    abortObsoleteRequest() {
      if (request && !canSend(request.item)) request.controller.abort();
    },
  };
}
