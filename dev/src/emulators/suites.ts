/** The `demo-` prefix keeps the Firebase CLI and SDKs away from every hosted project. */
export const PROJECT_ID = 'demo-rolelight';
export const LOOPBACK_HOST = '127.0.0.1';

const DEV_PORTS = {
  auth: 9099,
  firestore: 8080,
  firestoreWebSocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
  employer: 9400,
  preview: 8081,
};

const TEST_PORTS: typeof DEV_PORTS = {
  auth: 19099,
  firestore: 18080,
  firestoreWebSocket: 19150,
  functions: 15001,
  hub: 14400,
  logging: 14500,
  eventarc: 19299,
  tasks: 19499,
  employer: 19400,
  preview: 18081,
};

/** The two suites share no port, so tests can run beside `npm run dev`. */
export const SUITE_PORTS = { dev: DEV_PORTS, test: TEST_PORTS };

export type SuiteName = keyof typeof SUITE_PORTS;
export type FirebasePorts = Pick<typeof DEV_PORTS, 'auth' | 'firestore' | 'functions'>;
