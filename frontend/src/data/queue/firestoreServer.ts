import { FirebaseError } from 'firebase/app';
import { deleteField, doc, getDocFromServer, serverTimestamp, writeBatch } from 'firebase/firestore';
import type { Firestore, WriteBatch } from 'firebase/firestore';
import type { FirebaseClients } from '../../services/core/types';
import type { Connection } from '../core/connection';
import type { DocumentWrite } from './edit';
import type { DocumentServer } from './sendEdit';

const REFUSAL_CODES = [
  'already-exists',
  'failed-precondition',
  'invalid-argument',
  'not-found',
  'out-of-range',
  'permission-denied',
];

function rethrowUnlessRefusal(error: unknown): 'refused' {
  if (error instanceof FirebaseError && REFUSAL_CODES.includes(error.code)) return 'refused';
  throw error;
}

function buildBatch(firestore: Firestore, writes: DocumentWrite[]): WriteBatch {
  const batch = writeBatch(firestore);
  for (const write of writes) {
    const reference = doc(firestore, write.path);
    if (write.type === 'delete') {
      batch.delete(reference);
      continue;
    }
    const fields = { ...write.fields };
    for (const name of write.timestampFields ?? []) fields[name] = serverTimestamp();
    if (write.deletedEntry) fields[write.deletedEntry.mapField] = { [write.deletedEntry.id]: deleteField() };
    batch.set(reference, fields, { merge: write.type === 'merge' });
  }
  return batch;
}

export function createFirestoreServer(
  { auth, firestore }: FirebaseClients,
  uid: string,
  connection: Connection,
): DocumentServer {
  // The app opens before Auth has restored the session. Without the session a write would be refused and dropped.
  async function requireSession(): Promise<void> {
    await auth.authStateReady();
    if (auth.currentUser?.uid !== uid) throw new Error('the edit queue belongs to an account that is not signed in');
  }

  return {
    async commitWrites(writes) {
      await requireSession();
      // Firestore keeps resending a pending write by itself, so a stall needs a new stream, not a second write.
      const cancelRestart = connection.scheduleRestart();
      try {
        await buildBatch(firestore, writes).commit();
        return 'accepted';
      } catch (error) {
        return rethrowUnlessRefusal(error);
      } finally {
        cancelRestart();
      }
    },

    async readDocument(path) {
      await requireSession();
      try {
        return (await getDocFromServer(doc(firestore, path))).data() ?? null;
      } catch (error) {
        return rethrowUnlessRefusal(error);
      }
    },
  };
}
