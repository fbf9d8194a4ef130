import { connectToEmulators } from '@rolelight/dev/src/emulators/connectToEmulators';
import { LOOPBACK_HOST, SUITE_PORTS } from '@rolelight/dev/src/emulators/suites';
import { deleteApp, getApps } from 'firebase/app';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { randomUUID } from 'node:crypto';

afterAll(() => Promise.all(getApps().map(deleteApp)));

/** Returns a client that is signed in as `user`, or signed out without one. */
export async function connectClient(user?) {
  const clients = connectToEmulators({
    host: LOOPBACK_HOST,
    ports: SUITE_PORTS.test,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  if (user) await signInWithEmailAndPassword(clients.auth, user.email, user.password);
  const callFunction = async (name, request = null) => (await httpsCallable(clients.functions, name)(request)).data;
  return { ...clients, callFunction };
}

/** Resolves to `details.reason` of a refused call, and to null for an accepted one. */
export async function getRefusalReason(call) {
  try {
    await call;
    return null;
  } catch (error) {
    if (error.details?.reason) return error.details.reason;
    throw error;
  }
}
