import { onAuthStateChanged, signOut } from 'firebase/auth';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';
import type { Services } from '../../services/types';
import { hasDeletionMarker } from '../accountDeletion';
import { deleteIntroVideoFiles } from '../introVideo/draftFiles';
import { hasVideoDraft, VIDEO_DRAFT_STORAGE_KEY } from '../introVideo/draftStore';
import { clearNotifications } from '../notifications/syncNotifications';
import { QUEUE_STORAGE_KEY } from '../queue/editQueue';
import { closeAccount, openAccount } from './account';
import type { Account } from './account';

const LAST_UID_KEY = 'session/lastUid';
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

function listUnsentDataKeys({ queue, storage }: Account): string[] {
  const keys = [];
  if (queue.store.getState().pendingEdits.length > 0) keys.push(QUEUE_STORAGE_KEY);
  if (hasVideoDraft(storage)) keys.push(VIDEO_DRAFT_STORAGE_KEY);
  return keys;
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

  async function handleAuthChange(): Promise<void> {
    // The event's own user may have signed out while this transition waited.
    const uid = firebase.auth.currentUser?.uid;
    const { account } = store.getState();
    if (account && account.uid === uid) return;
    // The session expired without a sign-out, so unsent edits and recordings wait for the next sign-in.
    if (account) await endSession(account, hasDeletionMarker(account) ? [] : listUnsentDataKeys(account));
    if (uid) await beginSession(uid);
    store.setState({ isRestoring: false });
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
