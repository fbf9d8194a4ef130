import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

/** Registers the hooks of a rules test file and returns its client factory. A null `uid` is signed out. */
export function setUpRulesEnvironment() {
  let environment;
  beforeAll(async () => {
    // The SDK logs every refused write.
    setLogLevel('silent');
    environment = await initializeTestEnvironment({ projectId: process.env.GCLOUD_PROJECT });
  });
  afterAll(() => environment.cleanup());

  return function connectAs(uid, claims = {}) {
    return (uid ? environment.authenticatedContext(uid, claims) : environment.unauthenticatedContext()).firestore();
  };
}

/** Resolves to the rules' decision on `request`, and rejects on any other error. */
export async function getDecision(request) {
  try {
    await request;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') return 'denied';
    throw error;
  }
}
