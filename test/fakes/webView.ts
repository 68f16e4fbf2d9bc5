import { useEffect, useImperativeHandle } from 'react';

import type { WebViewProps } from '@/core/services/webView';

/**
 * Draws nothing, and runs no page: a test plays the page's part. Call the controls inside `act`.
 * They address the view that mounted last.
 */
export function createFakeWebView() {
  const mountedViews = new Map<WebViewProps['ref'], WebViewProps>();
  const messages: string[] = [];
  let isLoaded = false;

  function WebView({ ref, ...props }: WebViewProps) {
    useImperativeHandle(
      ref,
      () => ({
        postMessage(message) {
          if (isLoaded) messages.push(message);
        },
      }),
      [],
    );
    useEffect(() => void mountedViews.set(ref, props));
    useEffect(() => {
      isLoaded = false;
      return () => void mountedViews.delete(ref);
    }, [ref]);
    return null;
  }

  function getProps() {
    const props = [...mountedViews.values()].at(-1);
    if (!props) throw new Error('No WebView is mounted');
    return props;
  }

  const webView = {
    /** What reached the page. A message posted before the page has loaded is lost. */
    messages,
    isMounted: () => mountedViews.size > 0,
    getHtml: () => getProps().html,
    /** Loads the page. Called again, it is the reload after the page's process has died. */
    finishLoading() {
      isLoaded = true;
      messages.length = 0;
      getProps().onLoad?.();
    },
    sendFromPage(message: string) {
      isLoaded = true;
      getProps().onMessage(message);
    },
  };

  return { WebView, webView };
}
