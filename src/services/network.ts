import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkService } from './types';

/**
 * Ignores isInternetReachable, which on Android depends on a system probe that can fail on a weak
 * signal. An unknown state counts as online, because a failed request reports the opposite anyway.
 */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const network: NetworkService = {
  subscribe(listener) {
    let isInitialStateObsolete = false;

    const subscription = addNetworkStateListener((state) => {
      isInitialStateObsolete = true;
      listener(isOnline(state));
    });

    void getNetworkStateAsync()
      .then(isOnline, () => true)
      .then((isInitiallyOnline) => {
        if (!isInitialStateObsolete) listener(isInitiallyOnline);
      });

    return () => {
      isInitialStateObsolete = true;
      subscription.remove();
    };
  },
};
