export interface Links {
  /** Opens an https, mailto or tel URL in another app, or an `oulfa://` link in this one. Rejects if none handles it. */
  open(url: string): Promise<void>;
  /** Calls `listener` with each URL that opens this app, including the one that launched it. */
  onOpen(listener: (url: string) => void): () => void;
}
