// Whether the phone has a network connection. Whether the server is reachable follows from the app's own requests.

import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { NetworkStatus } from '../dependencies/system';

export function createNetworkStatus(): NetworkStatus {
  // By default NetInfo polls a Google host to compute isInternetReachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onChange(listener) {
      // isConnected is null while the status is unknown.
      const unsubscribeFromNetInfo = NetInfo.addEventListener(state =>
        listener(state.isConnected !== false)
      );
      // iOS does not deliver the changes that happen in the background.
      const appStateSubscription = AppState.addEventListener(
        'change',
        appState => {
          if (appState === 'active') {
            void NetInfo.refresh();
          }
        }
      );
      return () => {
        unsubscribeFromNetInfo();
        appStateSubscription.remove();
      };
    },
  };
}
