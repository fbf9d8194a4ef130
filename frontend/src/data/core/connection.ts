import { SECOND_MS } from '@rolelight/domain';
import { doc, onSnapshot } from 'firebase/firestore';
import { z } from 'zod';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import { restartFirestoreNetwork } from '../../services/core/restartFirestoreNetwork';
import type { CoreServices } from '../../services/core/types';
import type { AccountStorage } from './accountStorage';
import type { DataContext } from './listeners';

/** A connected network on which Firestore does not answer for this long counts as offline. */
const SERVER_RESPONSE_TIMEOUT_MS = 10 * SECOND_MS;

const LAST_SYNC_KEY = 'lastSyncedAt';

export interface ConnectionState {
  isOffline: boolean;
  lastSyncedAt: number | null;
}

export interface Connection {
  store: StoreApi<ConnectionState>;
  recordSync(): void;
  /** Reopens Firestore's streams, which skips its backoff of up to 60 s and exposes a stalled network. */
  restart(): Promise<void>;
  /** Schedules one restart after the response timeout. The returned function and `close` cancel it. */
  scheduleRestart(): () => void;
  close(): void;
}

export class OfflineError extends Error {
  constructor(operationName: string) {
    super(`${operationName} requires a connection`);
  }
}

export function openConnection(
  { uid, firestore, crashReporter }: DataContext,
  { networkMonitor, getCurrentTime }: CoreServices,
  storage: AccountStorage,
): Connection {
  const store = createStore<ConnectionState>(() => ({
    isOffline: false,
    lastSyncedAt: storage.read(LAST_SYNC_KEY, z.number()) ?? null,
  }));
  let isDeviceConnected = true;
  let responseTimer: ReturnType<typeof setTimeout> | undefined;
  let restartTimer: ReturnType<typeof setTimeout> | undefined;

  function startResponseTimer(): void {
    responseTimer ??= setTimeout(() => store.setState({ isOffline: true }), SERVER_RESPONSE_TIMEOUT_MS);
  }

  function resetOfflineState(): void {
    clearTimeout(responseTimer);
    responseTimer = undefined;
    store.setState({ isOffline: !isDeviceConnected });
  }

  async function restart(): Promise<void> {
    if (isDeviceConnected) await restartFirestoreNetwork(firestore).catch(crashReporter.reportError);
  }

  startResponseTimer();
  // Firestore has no connection event. This shares the profile listener's target, so it costs no read.
  const unsubscribeFromServer = onSnapshot(
    doc(firestore, 'profiles', uid),
    { includeMetadataChanges: true },
    (snapshot) => (snapshot.metadata.fromCache ? startResponseTimer() : resetOfflineState()),
    resetOfflineState,
  );
  const unsubscribeFromNetwork = networkMonitor.subscribe((isConnected) => {
    if (isConnected === isDeviceConnected) return;
    isDeviceConnected = isConnected;
    resetOfflineState();
    startResponseTimer();
    void restart();
  });

  return {
    store,
    recordSync() {
      const lastSyncedAt = getCurrentTime();
      resetOfflineState();
      store.setState({ lastSyncedAt });
      void storage.write(LAST_SYNC_KEY, lastSyncedAt);
    },
    restart,
    scheduleRestart() {
      restartTimer = setTimeout(restart, SERVER_RESPONSE_TIMEOUT_MS);
      return () => clearTimeout(restartTimer);
    },
    close() {
      clearTimeout(restartTimer);
      clearTimeout(responseTimer);
      unsubscribeFromServer();
      unsubscribeFromNetwork();
    },
  };
}
