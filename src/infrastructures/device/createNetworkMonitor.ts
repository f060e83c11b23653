import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../../clients/networkMonitor';

export const createNetworkMonitor = (): NetworkMonitor => {
  // Must precede every other call: by default the library polls a Google server from iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `fetch` would return a cached state, and `isInternetReachable` is always false without polling.
    isOffline: () =>
      NetInfo.refresh().then(
        (state) => state.isConnected === false,
        () => false,
      ),
  };
};
