import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../deviceCapabilities';

/** Call it once: configuring NetInfo removes its existing listeners. */
export function createNetworkMonitor(): NetworkMonitor {
  // The default reachability check polls a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // Reports the current state first, then each change.
    onConnectionChange(listener) {
      let wasConnected: boolean | null = null;
      return NetInfo.addEventListener(({ isConnected }) => {
        if (isConnected !== null && isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
  };
}
