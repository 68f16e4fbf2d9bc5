import type { Ref } from 'react';

export interface WebViewHandle {
  /** Delivers `message` to the page. It is lost if the page has not loaded yet. */
  postMessage(message: string): void;
}

/**
 * Shows one self-contained page, fills its parent and never navigates.
 *
 * The page sends with `window.ReactNativeWebView.postMessage(string)`. It receives `message` events
 * on `window` on iOS and on `document` on Android, so it must listen on both.
 */
export interface WebViewProps {
  ref?: Ref<WebViewHandle>;
  html: string;
  accessibilityLabel: string;
  onMessage(message: string): void;
  /**
   * Called when the page has loaded, and again when it has reloaded, with none of its state, after
   * the system ended its process.
   */
  onLoad?(): void;
}
