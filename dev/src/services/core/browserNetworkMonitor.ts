import type { NetworkMonitor } from '@rolelight/frontend/src/services/core/types';

/** NetInfo's web build ignores the online and offline events in Chromium, and polls a host for reachability. */
export const browserNetworkMonitor: NetworkMonitor = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    const subscription = new AbortController();
    window.addEventListener('online', notifyListener, { signal: subscription.signal });
    window.addEventListener('offline', notifyListener, { signal: subscription.signal });
    notifyListener();
    return () => subscription.abort();
  },
};
