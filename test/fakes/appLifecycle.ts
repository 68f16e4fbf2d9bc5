import { createListeners } from './listeners';

export function createFakeLifecycle() {
  const foregroundListeners = createListeners();
  const backListeners: (() => void)[] = [];

  return {
    onForeground: foregroundListeners.add,
    interceptBackButton(listener: () => void) {
      backListeners.push(listener);
      return () => {
        const index = backListeners.lastIndexOf(listener);
        if (index >= 0) backListeners.splice(index, 1);
      };
    },

    returnToForeground: foregroundListeners.emit,
    /** Calls only the newest listener, as Android does. Returns whether there was one. */
    pressBack() {
      const listener = backListeners.at(-1);
      listener?.();
      return listener !== undefined;
    },
  };
}
