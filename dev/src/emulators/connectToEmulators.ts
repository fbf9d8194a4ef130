import { createFirebaseClients } from '@rolelight/frontend/src/services/core/createFirebaseClients';
import type { FirebaseClients } from '@rolelight/frontend/src/services/core/types';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { PROJECT_ID, type FirebasePorts } from './suites';

interface EmulatorConnection {
  host: string;
  ports: FirebasePorts;
  persistence: Persistence;
  /** Required only for a second client in one process. */
  appName?: string;
}

export function connectToEmulators({ host, ports, persistence, appName }: EmulatorConnection): FirebaseClients {
  const options = { projectId: PROJECT_ID, apiKey: 'emulator' };
  const { auth, firestore, functions } = createFirebaseClients(options, persistence, appName);
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, ports.firestore);
  connectFunctionsEmulator(functions, host, ports.functions);
  return { auth, firestore, functions };
}
