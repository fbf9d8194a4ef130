import { SECOND_MS } from '@rolelight/domain';
import { QueryClient } from '@tanstack/react-query';
import type { UseQueryOptions } from '@tanstack/react-query';
import type { Edit } from '../queue/edit';
import type { AccountStorage } from './accountStorage';
import { OfflineError } from './connection';
import type { Connection } from './connection';
import type { DataContext } from './listeners';
import { applyEdit } from './resource';
import type { Resource } from './resource';

const LISTENER_RESTART_DELAY_MS = 30 * SECOND_MS;

/** Connects Firestore listeners, TanStack Query and the stored copy of each resource. */
export interface ResourceCache {
  queryClient: QueryClient;
  getQueryOptions<Value>(resource: Resource<Value>): UseQueryOptions<Value>;
  /** Keeps an acknowledged edit visible between its removal from the queue and the next snapshot. */
  commitEdit(edit: Edit): void;
  /** Stops the listeners and makes their queries stale, so that they restart when the app is focused. */
  pauseListeners(): void;
  close(): void;
}

export function getResourceStorageKey(resourceKey: string): string {
  return `cache/${resourceKey}`;
}

export function createResourceCache(
  context: DataContext,
  storage: AccountStorage,
  connection: Connection,
): ResourceCache {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  const subscriptions = new Map<unknown, { resource: Resource<unknown>; isPaused: boolean; unsubscribe: () => void }>();

  function storeValue<Value>(resource: Resource<Value>, value: Value): void {
    const previousValue = queryClient.getQueryData([resource.key]);
    queryClient.setQueryData([resource.key], value);
    // Structural sharing keeps the previous reference when the value is equal.
    if (queryClient.getQueryData([resource.key]) !== previousValue) {
      void storage.write(getResourceStorageKey(resource.key), value);
    }
  }

  function stopSubscription(resourceKey: unknown): void {
    subscriptions.get(resourceKey)?.unsubscribe();
    subscriptions.delete(resourceKey);
  }

  /** Resolves with the first value, or rejects when offline. The listener continues in both cases. */
  function startSubscription<Value>(resource: Resource<Value>): Promise<Value> {
    // Otherwise Retry would wait for Firestore's backoff, or on a stream that has stalled.
    const isRetry = subscriptions.has(resource.key) && queryClient.getQueryData([resource.key]) === undefined;
    if (isRetry && connection.store.getState().isOffline) void connection.restart();

    return new Promise((resolve, reject) => {
      let restartTimer: ReturnType<typeof setTimeout> | undefined;
      const restartListener = (): Promise<void> => queryClient.refetchQueries({ queryKey: [resource.key] });
      function rejectIfOffline(): void {
        if (connection.store.getState().isOffline) reject(new OfflineError(`loading ${resource.key}`));
      }
      const unsubscribeFromConnection = connection.store.subscribe(rejectIfOffline);
      const unsubscribeFromServer = resource.createListener(context)(
        (value) => {
          storeValue(resource, value);
          connection.recordSync();
          resolve(value);
        },
        (error) => {
          // Firestore resumes a listener after a network failure, but not after an error from the server.
          restartTimer ??= setTimeout(restartListener, LISTENER_RESTART_DELAY_MS);
          context.crashReporter.reportError(error);
          reject(error);
        },
      );
      // Stopping the previous listener second lets Firestore reuse its target instead of reading again.
      stopSubscription(resource.key);
      subscriptions.set(resource.key, {
        resource,
        isPaused: false,
        unsubscribe() {
          clearTimeout(restartTimer);
          unsubscribeFromConnection();
          unsubscribeFromServer();
        },
      });
      rejectIfOffline();
    });
  }

  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type === 'observerRemoved' && query.getObserversCount() === 0) {
      stopSubscription(query.queryKey[0]);
      void query.cancel({ revert: true });
    }
  });

  return {
    queryClient,

    getQueryOptions: (resource) => ({
      queryKey: [resource.key],
      queryFn: () => startSubscription(resource),
      initialData: () => storage.read(getResourceStorageKey(resource.key), resource.schema),
      staleTime: () => (subscriptions.get(resource.key)?.isPaused === false ? Infinity : 0),
    }),

    commitEdit(edit) {
      for (const { resource } of subscriptions.values()) {
        const value = queryClient.getQueryData([resource.key]);
        if (value !== undefined) storeValue(resource, applyEdit(resource, value, edit, context.uid));
      }
    },

    pauseListeners() {
      // The subscriptions stay in the map for `commitEdit`.
      for (const [resourceKey, subscription] of subscriptions) {
        subscription.unsubscribe();
        subscription.isPaused = true;
        void queryClient.cancelQueries({ queryKey: [resourceKey] });
      }
    },

    close() {
      [...subscriptions.keys()].forEach(stopSubscription);
      queryClient.clear();
    },
  };
}
