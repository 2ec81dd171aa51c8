import NetInfo from '@react-native-community/netinfo';

// Its own reachability check would ask a Google address. Whether our server
// answers is learnt from the app's own requests instead.
export function createNetwork(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityShouldRun: () => false,
  });
  return {
    // Not knowing yet is not being offline.
    watch: onChange =>
      NetInfo.addEventListener(({isConnected}) =>
        onChange(isConnected !== false),
      ),
  };
}
