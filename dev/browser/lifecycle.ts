import { router } from 'expo-router';

import type { AppLifecycle } from '@/core/services/appLifecycle';

/** Escape acts as Android's back button. */
export function createLifecycle(): AppLifecycle {
  const backListeners: (() => void)[] = [];

  window.addEventListener('keydown', (event) => {
    // React Native's Modal handles Escape itself.
    if (event.key !== 'Escape' || document.querySelector('body > :not(#root) [aria-modal]')) return;
    const latestListener = backListeners.at(-1);
    if (latestListener) latestListener();
    else if (router.canGoBack()) router.back();
  });

  return {
    onForeground(listener) {
      const handleVisibilityChange = () => {
        if (document.visibilityState === 'visible') listener();
      };
      document.addEventListener('visibilitychange', handleVisibilityChange);
      return () => {
        document.removeEventListener('visibilitychange', handleVisibilityChange);
      };
    },
    interceptBackButton(listener) {
      backListeners.push(listener);
      return () => {
        backListeners.splice(backListeners.indexOf(listener), 1);
      };
    },
  };
}
