import { createCoreServices } from '@rolelight/frontend/src/services/core/createCoreServices';
import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import type { Persistence } from 'firebase/auth';
import { devOptions } from '../../devOptions';
import { connectToEmulators } from '../../emulators/connectToEmulators';
import { SERVER_HOST } from '../../serverHost';

export function createDevCoreServices(persistence: Persistence): CoreServices {
  const ports = { auth: devOptions.authPort, firestore: devOptions.firestorePort, functions: devOptions.functionsPort };
  return createCoreServices({
    firebase: connectToEmulators({ host: SERVER_HOST, ports, persistence }),
    crashReporter: { reportError: (error) => console.warn('Crash report:', error) },
    operatorUrls: {
      privacyPolicyUrl: 'https://example.com/privacy',
      accountDeletionUrl: 'https://example.com/delete-account',
    },
  });
}
