import { startEmulatorProxy } from '@rolelight/dev/src/emulators/emulatorProxy';
import type { NetworkMonitor } from '../../src/services/core/types';

/** One device's connection to Auth, Firestore and Functions, with the monitor that reports it. */
export async function startTestNetwork() {
  const proxy = await startEmulatorProxy();
  const listeners = new Set<(isConnected: boolean) => void>();
  let isConnected = true;

  const monitor: NetworkMonitor = {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => void listeners.delete(listener);
    },
  };

  return {
    ports: proxy.ports,
    monitor,
    isConnected: () => isConnected,
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      proxy.setState(isConnected ? 'online' : 'offline');
      listeners.forEach((listener) => listener(isConnected));
    },
    stall: () => proxy.setState('stalled'),
    close: proxy.close,
  };
}
