import { getAdminAuth, writeRecord, type TestUser } from '@rolelight/dev/src/fixtures';
import { waitFor } from '@testing-library/react-native';
import type { TestApp } from './renderApp';

/** Leaves the server as a deletion from another device does, while `app` is running. */
export async function deleteAccountElsewhere(app: TestApp, { uid }: TestUser) {
  await waitFor(async () => expect(await app.storage.getAllKeys()).toContain(`account/${uid}/cache/accountDeletion`));
  // The emulator can lose a document that is created while the app is still starting its other listeners.
  await app.goOffline();
  await writeRecord('accountDeletions', { id: uid, expiresAt: Date.now() });
  await getAdminAuth().deleteUser(uid);
  await app.goOnline();
}
