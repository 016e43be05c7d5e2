import { useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  WebViewComponent,
  WebViewProps,
} from '../../src/platform/webView';

export type MemoryWebView = WebViewComponent & {
  /** What the app posted to the page, parsed. */
  messages: unknown[];
};

/** Runs no page: a test answers with `fireEvent(screen.getByTestId('web-view'), 'message', data)`. */
export function createMemoryWebView(): MemoryWebView {
  const messages: unknown[] = [];
  function WebView({ ref, label }: WebViewProps) {
    useImperativeHandle(ref, () => ({
      postMessage: (data) => void messages.push(JSON.parse(data)),
    }));
    return <View testID="web-view" aria-label={label} />;
  }
  return Object.assign(WebView, { messages });
}
