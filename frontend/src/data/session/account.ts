import type { CoreServices } from '../../services/core/types';
import { openAccountStorage } from '../core/accountStorage';
import type { AccountStorage } from '../core/accountStorage';
import { openConnection } from '../core/connection';
import type { Connection } from '../core/connection';
import { createResourceCache } from '../core/resourceCache';
import type { ResourceCache } from '../core/resourceCache';
import { createEditQueue } from '../queue/editQueue';
import type { EditQueue } from '../queue/editQueue';
import { createFirestoreServer } from '../queue/firestoreServer';

/** The data layer of one signed-in candidate. Nothing in it is shared between accounts. */
export interface Account {
  uid: string;
  storage: AccountStorage;
  connection: Connection;
  cache: ResourceCache;
  queue: EditQueue;
}

/** Reads only device storage, so it resolves without a network. */
export async function openAccount(services: CoreServices, uid: string): Promise<Account> {
  const { firebase, crashReporter, generateId, getCurrentTime } = services;
  const context = { uid, firestore: firebase.firestore, crashReporter };
  const storage = await openAccountStorage(services, uid);
  const connection = openConnection(context, services, storage);
  const cache = createResourceCache(context, storage, connection);
  const queue = createEditQueue({
    storage,
    server: createFirestoreServer(firebase, uid, connection),
    generateId,
    getCurrentTime,
    isOffline: () => connection.store.getState().isOffline,
    onAccepted: cache.commitEdit,
  });

  connection.store.subscribe((state, previousState) => {
    if (previousState.isOffline && !state.isOffline) void queue.flush();
  });
  void queue.flush();
  return { uid, storage, connection, cache, queue };
}

export function closeAccount({ queue, cache, connection, storage }: Account): void {
  queue.close();
  cache.close();
  connection.close();
  storage.close();
}
