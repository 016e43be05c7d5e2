import type { Schemas } from '../../domain/api/schemas';

export type PushMessage = Schemas['PushMessage'];

export type ContentFrame =
  /** A news item was published or corrected or, with a null `item`, withdrawn. */
  | { type: 'newsItem'; id: string; item: Schemas['NewsItem'] | null }
  /** Stored content may be outdated. Devices spread their revalidation over `maxDelayMs`. */
  | { type: 'contentChanged'; maxDelayMs: number };

export interface PushGateway {
  /** Resolves to the push token that `POST /devices` receives. */
  register(): Promise<string>;
  /** Calls `listener` once for each message. The message counts as handled when it resolves. */
  onMessage(listener: (message: PushMessage) => Promise<void>): void;
  /** Calls `listener` with the link of each notification that the user taps. */
  onOpen(listener: (link: string) => void): () => void;
  onContentFrame(listener: (frame: ContentFrame) => void): () => void;
  /** Receives messages as they are sent, until the returned function is called. */
  connect(): () => void;
  /** Delivers the messages that were sent while the gateway was not connected. */
  catchUp(): Promise<void>;
}
