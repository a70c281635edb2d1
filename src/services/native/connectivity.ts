import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../connectivity';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  return {
    subscribe: (listener) =>
      // Both fields are null while unknown, which counts as online.
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
