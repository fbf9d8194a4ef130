import { getApp, getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const DEFAULT_APP_NAME = '[DEFAULT]';

// firebase-functions registers a named app of its own, so a non-empty `getApps()` does not imply a default app.
function getAdminApp(): App {
  return getApps().some(({ name }) => name === DEFAULT_APP_NAME) ? getApp() : initializeApp();
}

export function getAdminFirestore(): Firestore {
  return getFirestore(getAdminApp());
}

export function getAdminAuth(): Auth {
  return getAuth(getAdminApp());
}
