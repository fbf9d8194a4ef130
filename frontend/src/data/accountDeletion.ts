import { accountDeletionSchema, deleteAccountContract, MINUTE_MS, SECOND_MS } from '@rolelight/domain';
import { useIsMutating, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { EmailAuthProvider, reauthenticateWithCredential, type Auth } from 'firebase/auth';
import { useEffect } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';
import { callFunction } from '../services/core/callFunction';
import { defineDocumentResource } from './core/resource';
import { useResource } from './core/useResource';
import type { Account } from './session/account';

const MUTATION_KEY = [deleteAccountContract.name];
const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;
// The function deletes the Auth user just after it sets the marker's `expiresAt`.
const USER_RELOAD_DELAY_MS = 3 * SECOND_MS;

const deletionMarkerResource = defineDocumentResource({
  key: 'accountDeletion',
  schema: accountDeletionSchema,
  getPath: (uid) => `accountDeletions/${uid}`,
});

export function hasDeletionMarker({ cache }: Account): boolean {
  return Boolean(cache.queryClient.getQueryData([deletionMarkerResource.key]));
}

export function useHasDeletionStarted(): boolean {
  const { firebase } = useServices();
  const marker = useResource(deletionMarkerResource).data;
  const isDataDeleted = Boolean(marker?.expiresAt);

  // Reloading a deleted user rejects and ends the session, which removes the account's data from a second device.
  useEffect(() => {
    if (!isDataDeleted) return undefined;
    const timeoutId = setTimeout(
      () => firebase.auth.currentUser?.reload().catch(() => undefined),
      USER_RELOAD_DELAY_MS,
    );
    return () => clearTimeout(timeoutId);
  }, [firebase, isDataDeleted]);

  return Boolean(marker);
}

/** Also true when the screen that requested the deletion has unmounted. */
export function useIsDeletionRunning(): boolean {
  return useIsMutating({ mutationKey: MUTATION_KEY }) > 0;
}

async function confirmPassword({ currentUser }: Auth, password: string): Promise<void> {
  if (!currentUser?.email) throw new Error('reauthentication requires a signed-in user with an e-mail address');
  await reauthenticateWithCredential(currentUser, EmailAuthProvider.credential(currentUser.email, password));
}

/** The mutation's variable is the password. `onDeleted` also runs when the calling screen has unmounted. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const { auth, functions } = useServices().firebase;
  const { signOut } = useSession();
  return useMutation({
    mutationKey: MUTATION_KEY,
    async mutationFn(password) {
      await confirmPassword(auth, password);
      await callFunction(functions, deleteAccountContract, null, DELETION_TIMEOUT_MS);
      await signOut();
    },
    onSuccess: onDeleted,
  });
}
