import type { FirebaseClients } from '@rolelight/frontend/src/services/core/types';
import { inMemoryPersistence, signInWithEmailAndPassword } from 'firebase/auth';
import { randomUUID } from 'node:crypto';
import type { TestUser } from '../fixtures';
import { connectToEmulators } from './connectToEmulators';
import { LOOPBACK_HOST, SUITE_PORTS } from './suites';

/** Returns a new client of the test emulators that is signed in as `user`, or signed out without one. */
export async function connectTestClient(user?: TestUser): Promise<FirebaseClients> {
  const clients = connectToEmulators({
    host: LOOPBACK_HOST,
    ports: SUITE_PORTS.test,
    persistence: inMemoryPersistence,
    appName: randomUUID(),
  });
  if (user) await signInWithEmailAndPassword(clients.auth, user.email, user.password);
  return clients;
}
