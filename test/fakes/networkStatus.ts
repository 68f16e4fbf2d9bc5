import { createListeners } from './listeners';

export function createFakeNetwork() {
  const listeners = createListeners<[boolean]>();
  let isConnected = true;

  return {
    isConnected: async () => isConnected,
    onChange: listeners.add,

    setConnected(newIsConnected: boolean) {
      if (newIsConnected === isConnected) return;
      isConnected = newIsConnected;
      listeners.emit(isConnected);
    },
  };
}
