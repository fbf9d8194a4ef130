import { getParticipantsPath, haveBothRolesConnected, roomParticipantSchema } from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocuments } from '../common/records';

export async function haveBothSidesJoined(firestore: Firestore, roomName: string): Promise<boolean> {
  const snapshot = await firestore.collection(getParticipantsPath(roomName)).get();
  return haveBothRolesConnected(parseDocuments(snapshot, roomParticipantSchema));
}
