import { createStore, type StoreApi } from 'zustand';
import { hasFields } from '../domain/storage/hasFields';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreContext,
} from './createPersistedStore';

export type OutboxKind = 'question' | 'partnerRequest';

/** The server's French messages for an item that it refused. */
export interface OutboxRejection {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

export interface OutboxItem<Payload = unknown> {
  /** Sent with every attempt, so that the server creates one row. */
  id: string;
  kind: OutboxKind;
  /** A user id, or `VISITOR_ID`. */
  ownerId: string;
  payload: Payload;
  /** ISO 8601. */
  createdAt: string;
  /** A `finished` item was sent or discarded, and stays only until its clean-up has run. */
  state: 'queued' | 'rejected' | 'finished';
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
    version: 1,
    initialState: { items: [] as OutboxItem[] },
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
}

/** The latest attempt of each queued item, by id. It is not stored. */
export type AttemptStore = StoreApi<
  Record<string, DeliveryAttempt | undefined>
>;

export function createAttemptStore(): AttemptStore {
  return createStore(() => ({}));
}
