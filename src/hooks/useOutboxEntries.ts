import { useStore } from 'zustand';
import type { OutboxItem } from '../store/outboxStore';
import { getOwnerId } from '../store/sessionStore';
import type { OutboxQueue } from '../sync/outbox/outboxTypes';
import { useServices } from './useServices';

/** A `failed` item is still queued, and is retried without the user. A `rejected` one is not. */
export type OutboxStatus = 'queued' | 'sending' | 'failed' | 'rejected';

export interface OutboxEntry<Payload> extends OutboxItem<Payload> {
  status: OutboxStatus;
  /** From 0 to 1 while `status` is `sending`. */
  uploadRatio: number;
  failureMessage: string | undefined;
}

/** The current user's unsent items of `queue`, newest first. */
export function useOutboxEntries<Payload>(
  queue: OutboxQueue<Payload>,
): OutboxEntry<Payload>[] {
  const { outbox, session } = useServices();
  // `listItems` reads these two stores.
  useStore(outbox.store);
  useStore(session.store, getOwnerId);
  const attempts = useStore(outbox.attemptStore);
  return queue
    .listItems()
    .map((item): OutboxEntry<Payload> => {
      const {
        status = 'queued',
        uploadRatio = 0,
        failureMessage,
      } = attempts[item.id] ?? {};
      const isRejected = item.state === 'rejected';
      return {
        ...item,
        status: isRejected ? 'rejected' : status,
        uploadRatio,
        failureMessage,
      };
    })
    .reverse();
}
