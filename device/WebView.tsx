import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

import type { WebViewProps } from '@/core/services/webView';

/** The address of a page that is given as HTML. */
const PAGE_URL = 'about:blank';

export function WebView({ ref, html, accessibilityLabel, onMessage, onLoad }: WebViewProps) {
  const nativeRef = useRef<NativeWebView>(null);
  // A view whose process has died stays blank, so a new key replaces it.
  const [processCount, setProcessCount] = useState(1);
  const restartProcess = () => setProcessCount((count) => count + 1);

  useImperativeHandle(
    ref,
    () => ({ postMessage: (message) => nativeRef.current?.postMessage(message) }),
    [],
  );

  return (
    <NativeWebView
      key={processCount}
      ref={nativeRef}
      source={{ html }}
      accessibilityLabel={accessibilityLabel}
      // The library opens a URL outside this list in the browser, so all pass and are refused below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url === PAGE_URL}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      // The page scales its own text.
      textZoom={100}
      scrollEnabled={false}
      overScrollMode="never"
      onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
      onLoad={() => onLoad?.()}
      onRenderProcessGone={restartProcess}
      onContentProcessDidTerminate={restartProcess}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  // The default white would flash in the dark theme before the page paints.
  webView: { backgroundColor: 'transparent' },
});
