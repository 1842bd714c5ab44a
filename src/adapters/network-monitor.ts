import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/device';

export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability test polls a third party's server. Our own requests show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // An unknown state counts as online, so that a request is tried.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
