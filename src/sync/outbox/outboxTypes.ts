import type { AxiosProgressEvent } from 'axios';
import type { Alert } from '../../services/showAlert';
import type { OutboxItem, OutboxKind } from '../../store/outboxStore';

/** Spread into the options of the API call. */
export interface SendOptions {
  /** Aborted when the item is discarded or the user changes. */
  signal: AbortSignal;
  onUploadProgress(event: AxiosProgressEvent): void;
}

export interface OutboxHandler<Payload> {
  kind: OutboxKind;
  /** Resolves once the server holds the item. It may run again for the same `item.id`. */
  send(item: OutboxItem<Payload>, options: SendOptions): Promise<void>;
  /** Resolves once the server has deleted the item, or knows not to accept it. Must be idempotent. */
  withdraw(item: OutboxItem<Payload>): Promise<void>;
  /** The title and the link of the alert about an item that the server refused. */
  describeRejection(item: OutboxItem<Payload>): Pick<Alert, 'title' | 'link'>;
  /** Deletes what the payload refers to, such as a file copy. Must be idempotent. */
  cleanUp?(item: OutboxItem<Payload>): Promise<void>;
}

/** The items of one kind. */
export interface OutboxQueue<Payload> {
  kind: OutboxKind;
  /**
   * Resolves once the item is stored, and rejects if it could not be.
   * The `id` of a rejected item replaces it. The `id` of a queued item, as in a double tap, is ignored.
   */
  enqueue(id: string, payload: Payload): Promise<void>;
  /** The current user's unsent items, oldest first. */
  listItems(): OutboxItem<Payload>[];
  /** Sends the queued items now. With `id`, a rejected item is queued again unchanged. */
  retry(id?: string): Promise<void>;
  /** Resolves to false while the server, which may hold the item, has yet to confirm its withdrawal. */
  discard(id: string): Promise<boolean>;
}
