import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { Services } from '../../services/types';
import { hasDeletionMarker } from '../accountDeletion';
import { LAST_UID_KEY } from '../core/storageKeys';
import { deleteIntroVideoFiles } from '../introVideo/draftFiles';
import { VIDEO_DRAFT_STORAGE_KEY } from '../introVideo/draftStore';
import { clearNotifications } from '../notifications/syncNotifications';
import { closeAccount, openAccount } from './account';
import type { Account } from './account';
import { createDeletionProbe } from './deletionProbe';
import { listRetainedKeys, removeDataOfDeletedAccounts } from './retainedData';

const PENDING_SIGN_OUT_KEY = 'session/pendingSignOut';

interface SessionState {
  isRestoring: boolean;
  account: Account | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  /** Follows Firebase Auth until the returned function is called. */
  start(): () => void;
  /** Also removes the account's data from the device, unsent edits included. */
  signOut(): Promise<void>;
}

export function createSession(services: Services): Session {
  const { firebase, storage, crashReporter } = services;
  const store = createStore<SessionState>(() => ({ isRestoring: true, account: null }));
  let lastTransition = Promise.resolve();

  function enqueueTransition(transition: () => Promise<void> | void): Promise<void> {
    lastTransition = lastTransition.then(transition).catch(crashReporter.reportError);
    return lastTransition;
  }

  async function beginSession(uid: string): Promise<void> {
    store.setState({ isRestoring: false, account: await openAccount(services, uid) });
    await storage.setItem(LAST_UID_KEY, uid);
  }

  async function endSession(account: Account, retainedKeys: string[]): Promise<void> {
    store.setState({ account: null });
    closeAccount(account);
    const removals = [
      storage.removeItem(LAST_UID_KEY),
      account.storage.remove(account.storage.listKeys().filter((key) => !retainedKeys.includes(key))),
      clearNotifications(services, account.uid),
      services.documents.deleteTemporaryFiles(),
    ];
    if (!retainedKeys.includes(VIDEO_DRAFT_STORAGE_KEY)) {
      removals.push(deleteIntroVideoFiles(services.videoFiles, account.uid));
    }
    await Promise.all(removals.map((removal) => removal.catch(crashReporter.reportError)));
  }

  // Auth signs out only after it has restored the session. The stored key resumes a sign-out that a kill interrupts.
  async function signOutAccount(): Promise<void> {
    await storage.setItem(PENDING_SIGN_OUT_KEY, 'true').catch(crashReporter.reportError);
    const { account } = store.getState();
    if (account) await endSession(account, []);
    store.setState({ isRestoring: false });
    await signOut(firebase.auth);
    await storage.removeItem(PENDING_SIGN_OUT_KEY);
  }

  // Auth restores a session with a request that can take 60 s, so the last account opens before it answers.
  async function restoreLastAccount(): Promise<void> {
    const uid = await storage.getItem(LAST_UID_KEY);
    if (uid) await beginSession(uid);
    if (await storage.getItem(PENDING_SIGN_OUT_KEY)) await signOutAccount();
  }

  async function switchToCurrentUser(): Promise<void> {
    // The event's own user may have signed out while this transition waited.
    const uid = firebase.auth.currentUser?.uid;
    const { account } = store.getState();
    if (account && account.uid === uid) return;
    // The session expired without a sign-out, so unsent edits and recordings wait for the next sign-in.
    if (account) await endSession(account, hasDeletionMarker(account) ? [] : listRetainedKeys(account));
    if (uid) await beginSession(uid);
    store.setState({ isRestoring: false });
  }

  async function handleAuthChange(): Promise<void> {
    await switchToCurrentUser();
    // Not awaited: both wait for the network, which would block the next transition.
    const { account } = store.getState();
    if (account) void createDeletionProbe(services, account);
    removeDataOfDeletedAccounts(services).catch(crashReporter.reportError);
  }

  return {
    store,

    start() {
      void enqueueTransition(restoreLastAccount);
      // A killed app can leave an imported or exported file behind.
      void services.documents.deleteTemporaryFiles();
      const unsubscribe = onAuthStateChanged(firebase.auth, () => void enqueueTransition(handleAuthChange));
      return () => {
        unsubscribe();
        void enqueueTransition(() => {
          const { account } = store.getState();
          if (account) closeAccount(account);
          store.setState({ isRestoring: true, account: null });
        });
      };
    },

    signOut: () => enqueueTransition(signOutAccount),
  };
}
