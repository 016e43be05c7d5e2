import { createStore, type StoreApi } from 'zustand';
import type { Schemas } from '../domain/api/schemas';
import { hasFields } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type OutboxKind = 'question' | 'partnerRequest';

/** The server's French messages for an item that it refused. */
export type OutboxRejection = Schemas['ApiError'];

export interface OutboxItem<Payload = unknown> {
  /** Sent with every attempt, so that the server creates one row. */
  id: string;
  kind: OutboxKind;
  /** A user id, or `VISITOR_ID`. */
  ownerId: string;
  payload: Payload;
  /** ISO 8601. */
  createdAt: string;
  /**
   * A `withdrawn` item was discarded after an attempt, and stays until the server has been told.
   * A `finished` one stays until its clean-up has run.
   */
  state: 'queued' | 'rejected' | 'withdrawn' | 'finished';
  /** A request has left, so the server may hold the item although no response said so. */
  isAttempted: boolean;
  rejection?: OutboxRejection;
}

export type OutboxStore = PersistedStore<{ items: OutboxItem[] }>;

function isValidItem(item: OutboxItem): boolean {
  return (
    hasFields(item, { id: 'string', ownerId: 'string', createdAt: 'string' }) &&
    Boolean(item.payload)
  );
}

export function createOutboxStore(context: StoreContext): OutboxStore {
  return createPersistedStore(context, {
    name: 'outbox',
    version: 2,
    initialState: { items: [] as OutboxItem[] },
    migrate: (state) => ({
      items: (state as { items: OutboxItem[] }).items.map((item) => ({
        ...item,
        isAttempted: item.state === 'queued',
      })),
    }),
    validators: { items: (items) => items.every(isValidItem) },
  });
}

export function updateItems(
  store: OutboxStore,
  predicate: (item: OutboxItem) => boolean,
  update: Partial<OutboxItem>,
): void {
  const { items } = store.getState();
  if (!items.some(predicate)) return;
  store.setState({
    items: items.map((item) =>
      predicate(item) ? { ...item, ...update } : item,
    ),
  });
}

export function removeItem(store: OutboxStore, id: string): void {
  store.setState(({ items }) => ({
    items: items.filter((item) => item.id !== id),
  }));
}

export interface DeliveryAttempt {
  status: 'sending' | 'failed';
  /** From 0 to 1. */
  uploadRatio: number;
  /** The server's French message about a rate limit, which names its delay. */
  failureMessage?: string;
}

/** The latest attempt of each queued item, by id. It is not stored. */
export type AttemptStore = StoreApi<
  Record<string, DeliveryAttempt | undefined>
>;

export function createAttemptStore(): AttemptStore {
  return createStore(() => ({}));
}
