import { createStore, type StoreApi } from 'zustand';

interface ToastState {
  message: string;
  isVisible: boolean;
  /** 0 while there is no mini-player. The toast shows above it. */
  miniPlayerHeight: number;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({
    message: '',
    isVisible: false,
    miniPlayerHeight: 0,
  }));
}

export function showToast(store: ToastStore, message: string): void {
  store.setState({ message, isVisible: true });
}
