import NetInfo from '@react-native-community/netinfo';

/** Reports connectivity. Reachability is probed at the API, not at a third party. */
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });
  return {
    /** Calls `listener(isOnline)` with the current state and on every change. */
    subscribe(listener) {
      // Both fields are null until they are known.
      return NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      );
    },
  };
}
