import { getAdminAuth, writeRecord, type TestUser } from '@rolelight/dev/src/fixtures';
import { waitFor } from '@testing-library/react-native';
import type { TestApp } from './renderApp';

/** Leaves the server as a deletion from another device does, while `app` is running. */
export async function deleteAccountElsewhere(app: TestApp, { uid }: TestUser) {
  // The emulator can lose a change that is written while the listener for it starts.
  await waitFor(async () => expect(await app.storage.getAllKeys()).toContain(`account/${uid}/cache/accountDeletion`));
  await writeRecord('accountDeletions', { id: uid, expiresAt: Date.now() });
  await getAdminAuth().deleteUser(uid);
}
