import {
  getLostPeerReportPath,
  lostPeerReportSchema,
  MAX_INTERVIEWER_COUNT,
  type RoomParticipant,
} from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { parseDocument } from '../common/records';
import { createRefusal } from '../common/refusal';

async function readLostSessionIds(
  firestore: Firestore,
  roomName: string,
  reporter: RoomParticipant,
): Promise<string[]> {
  const snapshot = await firestore.doc(getLostPeerReportPath(roomName, reporter.id)).get();
  const report = parseDocument(snapshot, lostPeerReportSchema);
  return report?.sessionId === reporter.sessionId ? report.lostSessionIds : [];
}

/**
 * Throws `room-full` unless one more interviewer can join `participants`. An interviewer who vanishes leaves
 * `isPresent` set and the protocol has no heartbeat, so the sessions that the candidate reports as lost do not count.
 */
export async function assertInterviewerCapacity(
  firestore: Firestore,
  roomName: string,
  participants: RoomParticipant[],
): Promise<void> {
  const candidate = participants.find(({ role }) => role === 'candidate');
  const lostSessionIds = candidate ? await readLostSessionIds(firestore, roomName, candidate) : [];
  const interviewers = participants.filter(
    ({ role, isPresent, sessionId }) => role === 'interviewer' && isPresent && !lostSessionIds.includes(sessionId),
  );
  if (interviewers.length >= MAX_INTERVIEWER_COUNT) {
    throw createRefusal('resource-exhausted', 'room-full', `room already has ${interviewers.length} interviewers`);
  }
}
