import { getParticipantsPath } from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';

/** Removes the participants and signals of `roomName`, which also disconnects its clients. Idempotent. */
export async function deleteRoom(firestore: Firestore, roomName: string): Promise<void> {
  const participants = firestore.collection(getParticipantsPath(roomName));
  // The admissions go first, so that the rules refuse any signal written during the recursive deletion.
  const participantReferences = await participants.listDocuments();
  await Promise.all(participantReferences.map((reference) => reference.delete()));
  await firestore.recursiveDelete(participants);
}
