import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './Connectivity';

/** Call before any other NetInfo subscriber exists: `configure` removes all listeners. */
export function createConnectivity(): Connectivity {
  // The default reachability probe contacts Google. Sync requests show reachability instead.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
