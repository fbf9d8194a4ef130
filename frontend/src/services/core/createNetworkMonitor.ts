import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from './types';

export function createNetworkMonitor(): NetworkMonitor {
  // The default probe polls a third-party host. Without it `isInternetReachable` is meaningless, so only
  // `isConnected` is read; the Firestore listeners detect a network that passes no traffic.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown.
    subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
