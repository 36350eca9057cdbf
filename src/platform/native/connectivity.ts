import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../device';

export function createConnectivity(): Connectivity {
  // Turns off the probe of a Google host. Configuring drops listeners, so it precedes them.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onConnectionChange: (handler) =>
      NetInfo.addEventListener(({ isConnected }) => handler(isConnected)),
  };
}
