import { createStore, type StoreApi } from 'zustand';

export interface ToastState {
  message: string;
  isVisible: boolean;
  /** 0 while there is no mini-player. The toast shows above it. */
  miniPlayerHeight: number;
  /** The footer of the focused screen. The toast shows above it. */
  footer: { height: number; isAboveTabBar: boolean } | null;
}

export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>(() => ({
    message: '',
    isVisible: false,
    miniPlayerHeight: 0,
    footer: null,
  }));
}

export function showToast(store: ToastStore, message: string): void {
  store.setState({ message, isVisible: true });
}
