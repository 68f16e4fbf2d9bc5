import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkStatus } from '@/core/services/networkStatus';

/** An unknown state counts as connected, so that a request is at least attempted. */
function hasConnection(state: NetInfoState) {
  return state.isConnected !== false;
}

export function createNetworkStatus(): NetworkStatus {
  // By default the library polls a Google host on iOS. This must precede every other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => hasConnection(await NetInfo.fetch()),

    onChange(listener) {
      // The library first reports the current state, and then every change of network details.
      let wasConnected: boolean | undefined;
      return NetInfo.addEventListener((state) => {
        const isConnected = hasConnection(state);
        const hasChanged = wasConnected !== undefined && wasConnected !== isConnected;
        wasConnected = isConnected;
        if (hasChanged) listener(isConnected);
      });
    },
  };
}
