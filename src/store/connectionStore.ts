import { createStore, type StoreApi } from 'zustand';
import type { ConnectionState } from '../platform/connectivity';

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(): ConnectionStore {
  return createStore<ConnectionState>(() => ({
    isOnline: true,
    isUnmetered: false,
  }));
}
