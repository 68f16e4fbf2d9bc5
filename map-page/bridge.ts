import type { MapPageMessage, MapScene } from '@/domains/location/mapMessages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(text: string): void };
  }
}

export function postToApp(message: MapPageMessage): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

export function listenForScenes(listener: (scene: MapScene) => void): void {
  const handleMessage = (event: Event) => {
    if ('data' in event && typeof event.data === 'string')
      listener(JSON.parse(event.data) as MapScene);
  };
  // iOS dispatches the app's messages on window and Android on document.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
}
