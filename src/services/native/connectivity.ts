import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '../platformServices';

/** The device counts as online while the server at `apiUrl` answers. */
export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    // The default polls a Google host.
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    // Android's own check reports a school network without internet access as unreachable.
    useNativeReachability: false,
  });

  return {
    subscribe: (listener) =>
      // Both fields are null until the first check completes, which must not count as offline.
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        listener(isConnected !== false && isInternetReachable !== false),
      ),
  };
}
