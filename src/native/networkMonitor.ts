import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {NetworkMonitor} from '../services/NetworkMonitor';

/** Must be called once, because `NetInfo.configure` drops existing listeners. */
export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    useNativeReachability: false,
  });
  // iOS does not report changes that happen while the app is in the background.
  AppState.addEventListener('change', appState => {
    if (appState === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    addConnectivityListener(listener) {
      let wasOnline: boolean | null = null;
      return NetInfo.addEventListener(({isConnected, isInternetReachable}) => {
        // isInternetReachable is not a boolean while the health request is in flight.
        const isOnline = isConnected && isInternetReachable;
        if (typeof isOnline === 'boolean' && isOnline !== wasOnline) {
          wasOnline = isOnline;
          listener(isOnline);
        }
      });
    },
  };
}
