import { getParticipantsPath, roomParticipantSchema, type RoomParticipant } from '@rolelight/domain';
import type { Firestore, QuerySnapshot } from 'firebase-admin/firestore';

export function parseParticipants(snapshot: QuerySnapshot): RoomParticipant[] {
  return snapshot.docs.map((document) => roomParticipantSchema.parse({ ...document.data(), id: document.id }));
}

/** A side has joined once one of its participants recorded a connected peer; admission alone does not count. */
export async function haveBothSidesJoined(firestore: Firestore, roomName: string): Promise<boolean> {
  const participants = parseParticipants(await firestore.collection(getParticipantsPath(roomName)).get());
  const joinedRoles = participants.filter(({ hasConnected }) => hasConnected).map(({ role }) => role);
  return joinedRoles.includes('candidate') && joinedRoles.includes('interviewer');
}
