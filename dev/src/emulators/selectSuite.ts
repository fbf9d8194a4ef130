import { LOOPBACK_HOST, PROJECT_ID, SUITE_PORTS, type SuiteName } from './suites';

/** Points the Admin SDK of this process and its children at `suiteName`. Call it before the first SDK call. */
export function selectSuite(suiteName: SuiteName): void {
  const ports = SUITE_PORTS[suiteName];
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FUNCTIONS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.functions}`,
    FIREBASE_EMULATOR_HUB: `${LOOPBACK_HOST}:${ports.hub}`,
    // Google's libraries otherwise probe the cloud metadata address for credentials.
    METADATA_SERVER_DETECTION: 'none',
  });
}
