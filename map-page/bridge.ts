import type { MapPageMessage, MapScene } from '@/domains/location/mapMessages';

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

const BRIDGE_RETRY_DELAY_MS = 20;

export function postToApp(message: MapPageMessage): void {
  // The WebView can install its bridge after the page's script has run.
  if (window.ReactNativeWebView) window.ReactNativeWebView.postMessage(JSON.stringify(message));
  else setTimeout(postToApp, BRIDGE_RETRY_DELAY_MS, message);
}

export function listenForScenes(listener: (scene: MapScene) => void): void {
  const handleMessage = (event: Event) => {
    if ('data' in event && typeof event.data === 'string') listener(JSON.parse(event.data));
  };
  // iOS dispatches the app's messages on window and Android on document.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
}
