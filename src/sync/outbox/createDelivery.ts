import {
  ApiError,
  getErrorMessage,
  hasStatus,
  isRetryableError,
} from '../../services/api/ApiError';
import type { CoreServices } from '../../services/createCoreServices';
import type { SessionService } from '../../services/session/createSessionService';
import { showAlert } from '../../services/showAlert';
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
  /** Tries each withdrawn and each queued item once. Rejects afterwards if one of them should be retried. */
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

function shouldRetry(error: unknown): boolean {
  return isRetryableError(error) || hasStatus(error, 401);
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

  function hasSession({ ownerId }: OutboxItem): boolean {
    return (
      ownerId === session.getOwnerId() && session.getStatus() !== 'expired'
    );
  }

  function canSend(item: OutboxItem): boolean {
    return listItems('queued').includes(item) && hasSession(item);
  }

  async function withdrawItem(item: OutboxItem): Promise<void> {
    if (!hasSession(item)) return;
    try {
      await handler.withdraw(item);
    } catch (error) {
      if (shouldRetry(error)) throw error;
      core.reportError(error);
    }
    updateItems(store, (other) => other === item, { state: 'finished' });
  }

  /** The attempt is stored before its request leaves, so that it is known after a crash too. */
  async function attemptItem(id: string): Promise<void> {
    const isSendable = (item: OutboxItem): boolean =>
      item.id === id && canSend(item);
    updateItems(store, (item) => isSendable(item) && !item.isAttempted, {
      isAttempted: true,
    });
    await store.flush();
    const item = listItems('queued').find(isSendable);
    if (item) await sendItem(item);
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
      if (shouldRetry(error)) {
        const failureMessage = hasStatus(error, 429)
          ? error.body.message
          : undefined;
        setAttempt({ status: 'failed', uploadRatio: 0, failureMessage });
        throw error;
      }
      if (!(error instanceof ApiError)) core.reportError(error);
      const rejection = toRejection(error);
      setState({ state: 'rejected', rejection, isAttempted: false });
      const alert = handler.describeRejection(item);
      await showAlert(core, {
        ...alert,
        id: `outbox-${item.id}`,
        body: rejection.message,
      });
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
      const keepError = (error: unknown): void => void errors.push(error);
      for (const item of listItems('withdrawn'))
        await withdrawItem(item).catch(keepError);
      for (const { id } of listItems('queued'))
        await attemptItem(id).catch(keepError);
      await cleanUpFinishedItems();
      if (errors.length > 0) throw errors[0];
    },
    abortObsoleteRequest() {
      if (request && !canSend(request.item)) request.controller.abort();
    },
  };
}
