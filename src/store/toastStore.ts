import { createStore, type StoreApi } from 'zustand';

export type ToastStore = StoreApi<{ message: string; isVisible: boolean }>;

export function createToastStore(): ToastStore {
  return createStore(() => ({ message: '', isVisible: false as boolean }));
}

export function showToast(store: ToastStore, message: string): void {
  store.setState({ message, isVisible: true });
}
