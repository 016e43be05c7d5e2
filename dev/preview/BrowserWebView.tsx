import {
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type { WebViewProps } from '../../src/platform/webView';

const BRIDGE_SCRIPT = `<script>
  window.ReactNativeWebView = { postMessage: (data) => parent.postMessage(data, parent.origin) };
</script>`;

/** Runs the same page in an iframe, with the bridge that react-native-webview has on Android. */
export function BrowserWebView({
  ref,
  html,
  label,
  onMessage,
}: WebViewProps): ReactElement {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (data) =>
      frameRef.current?.contentDocument?.dispatchEvent(
        new MessageEvent('message', { data }),
      ),
  }));

  useEffect(() => {
    function handleMessage(event: MessageEvent<string>): void {
      if (event.source === frameRef.current?.contentWindow) {
        onMessage(event.data);
      }
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [onMessage]);

  return (
    <iframe
      ref={frameRef}
      title={label}
      srcDoc={html.replace('<head>', `<head>${BRIDGE_SCRIPT}`)}
      allow="autoplay; fullscreen"
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
