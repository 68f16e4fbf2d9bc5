import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { WebViewProps } from '@/core/services/webView';

const BRIDGE_SCRIPT =
  "<script>window.ReactNativeWebView = { postMessage: (message) => parent.postMessage(message, '*') };</script>";

export function WebView({ ref, html, accessibilityLabel, ...handlers }: WebViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);

  useImperativeHandle(ref, () => ({
    postMessage: (message) => frameRef.current?.contentWindow?.postMessage(message, '*'),
  }));

  const handleMessage = useEffectEvent((event: MessageEvent) => {
    if (event.source === frameRef.current?.contentWindow) handlers.onMessage(String(event.data));
  });

  useEffect(() => {
    window.addEventListener('message', handleMessage);
    return () => {
      window.removeEventListener('message', handleMessage);
    };
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      sandbox="allow-scripts"
      // The bridge goes ahead of the page's Content-Security-Policy, which would refuse it.
      srcDoc={html.replace(/^(<!doctype html>)?/i, `$1${BRIDGE_SCRIPT}`)}
      style={{ flex: 1, width: '100%', minHeight: 0, border: 0 }}
      onLoad={() => handlers.onLoad?.()}
    />
  );
}
