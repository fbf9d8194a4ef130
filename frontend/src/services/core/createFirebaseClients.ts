import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import type { FirebaseClients } from './types';

/** `appName` distinguishes several sets of clients in one process. */
export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp(options, appName);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app), functions: getFunctions(app) };
}
