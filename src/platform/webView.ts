import type { ComponentType, Ref } from 'react';

export interface WebViewHandle {
  /** Dispatches a `message` event in the page. */
  postMessage(data: string): void;
}

export interface WebViewProps {
  ref: Ref<WebViewHandle>;
  /** A page that may play remote media and the app's own files. */
  html: string;
  label: string;
  /** Receives what the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (data: string) => void;
  /** The page did not load, or the system ended its process. */
  onError: () => void;
}

/** Fills its parent. */
export type WebViewComponent = ComponentType<WebViewProps>;
