// Firebase Auth ends the session of a deleted user and an expired session alike, and gives the app no reason.
// A deletion probe tells them apart: an empty document that is deleted with the account, and whose random id only
// this device holds.
import { doc, getDocFromServer, setDoc } from 'firebase/firestore';
import type { DocumentReference, Firestore } from 'firebase/firestore';
import { z } from 'zod';
import type { CoreServices } from '../../services/core/types';
import type { AccountStorage } from '../core/accountStorage';
import type { Account } from './account';

export const PROBE_ID_STORAGE_KEY = 'deletionProbeId';

function getProbeReference(firestore: Firestore, uid: string, probeId: string): DocumentReference {
  return doc(firestore, `profiles/${uid}/deletionProbes/${probeId}`);
}

export function readProbeId(storage: AccountStorage): string | undefined {
  return storage.read(PROBE_ID_STORAGE_KEY, z.string());
}

/** Does nothing when the device has a probe. Stays pending while offline. */
export async function createDeletionProbe(
  { firebase, generateId }: CoreServices,
  { uid, storage }: Account,
): Promise<void> {
  if (readProbeId(storage)) return;
  const probeId = generateId();
  try {
    await setDoc(getProbeReference(firebase.firestore, uid, probeId), {});
  } catch {
    // The rules refuse the write once a deletion has started. The next launch repeats it.
    return;
  }
  // Stored only now, because the id of a probe that was never created would report a deletion.
  await storage.write(PROBE_ID_STORAGE_KEY, probeId);
}

/** True only when the server confirms it. The read rejects when offline, and is denied while the probe exists. */
export function isProbeDeleted(firestore: Firestore, uid: string, probeId: string): Promise<boolean> {
  return getDocFromServer(getProbeReference(firestore, uid, probeId)).then(
    (snapshot) => !snapshot.exists(),
    () => false,
  );
}
