import { runBackgroundCheck } from '@rolelight/frontend/src/data/notifications/backgroundSync';
import type { Services } from '@rolelight/frontend/src/services/types';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Platform } from 'react-native';
import { devOptions } from './devOptions';
import { createPreviewServices } from './services/createPreviewServices';
import { TEST_PASSWORD } from './testLogins';

// Native modules throw when a browser evaluates them, and the reverse. Inline requires defer the static import.
const createPlatformServices: () => Promise<Services> =
  Platform.OS === 'web'
    ? async () => createPreviewServices()
    : async () => (await import('./services/createPhoneServices')).createPhoneServices();

export async function loadServices(): Promise<Services> {
  const services = await createPlatformServices();
  services.backgroundTask.define(() => runBackgroundCheck(services));
  if (devOptions.signInAs) await signInWithEmailAndPassword(services.firebase.auth, devOptions.signInAs, TEST_PASSWORD);
  return services;
}
