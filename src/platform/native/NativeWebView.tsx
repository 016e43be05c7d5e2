import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';
import type { WebViewProps } from '../webView';
import { createNativeFileSystem } from './fileSystem';

const fileSystem = createNativeFileSystem();

const PAGE_PATH = 'web-view/page.html';

/** Loads the page from a file: WKWebView lets an HTML string read no downloaded video. */
export function NativeWebView({
  ref,
  html,
  label,
  onMessage,
  onError,
}: WebViewProps): ReactElement | null {
  const webViewRef = useRef<WebView>(null);
  const [isPageWritten, setIsPageWritten] = useState(false);
  const handleWriteError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    postMessage: (data) => webViewRef.current?.postMessage(data),
  }));

  useEffect(() => {
    fileSystem.writeText(PAGE_PATH, html).then(
      () => setIsPageWritten(true),
      () => handleWriteError(),
    );
  }, [html]);

  if (!isPageWritten) return null;
  return (
    <WebView
      ref={webViewRef}
      aria-label={label}
      source={{ uri: fileSystem.getUri(PAGE_PATH) }}
      originWhitelist={['file://*']}
      allowFileAccess
      allowingReadAccessToURL={fileSystem.getUri('')}
      allowsFullscreenVideo
      allowsInlineMediaPlayback
      mediaPlaybackRequiresUserAction={false}
      scrollEnabled={false}
      onMessage={(event) => onMessage(event.nativeEvent.data)}
      onError={onError}
      onContentProcessDidTerminate={onError}
      onRenderProcessGone={onError}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
