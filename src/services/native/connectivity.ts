import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../connectivity';

export function createConnectivity(apiUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health/live`,
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  // iOS reports no change of network that happens while the app is in the background.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh();
  });
  return {
    subscribe: (listener) =>
      // Both fields are null while unknown, which counts as online.
      NetInfo.addEventListener((state) =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}
