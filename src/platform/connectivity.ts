export interface ConnectionState {
  isOnline: boolean;
  /** True on Wi-Fi or Ethernet that the system does not report as expensive. */
  isUnmetered: boolean;
}

export interface Connectivity {
  /** Calls `listener` with the current state, then on every change. */
  subscribe(listener: (state: ConnectionState) => void): () => void;
}
