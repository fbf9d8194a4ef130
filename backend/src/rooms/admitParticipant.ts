import {
  getJoinWindow,
  getJoinWindowState,
  getParticipantsPath,
  interviewSchema,
  isInterviewPending,
  roomParticipantSchema,
  type Interview,
  type RoomParticipant,
} from '@rolelight/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { parseDocument, parseDocuments } from '../common/records';
import { createRefusal } from '../common/refusal';
import { assertInterviewerCapacity } from './interviewerCapacity';

interface AdmissionRequest {
  interviewId: string;
  uid: string;
  companyId: string | null;
  displayName: string;
}

interface Admission {
  roomName: string;
  sessionId: string;
  expiresAt: number;
}

function getRole(interview: Interview, { uid, companyId }: AdmissionRequest): RoomParticipant['role'] | null {
  if (interview.profileId === uid) return 'candidate';
  return interview.companyId === companyId ? 'interviewer' : null;
}

/**
 * Locks the interview and returns its current state. The slot and application are checked too, because the trigger
 * that cancels an interview runs only after they change.
 */
async function lockScheduledInterview(
  firestore: Firestore,
  transaction: Transaction,
  { id, slotId, applicationId }: Interview,
): Promise<Interview> {
  const paths = [`interviews/${id}`, `slots/${slotId}`, `applications/${applicationId}`];
  const snapshots = await transaction.getAll(...paths.map((path) => firestore.doc(path)));
  const [interviewStatus, slotStatus, applicationStatus] = snapshots.map((snapshot) => String(snapshot.get('status')));
  const interview = snapshots[0] && parseDocument(snapshots[0], interviewSchema);
  if (
    interview &&
    isInterviewPending(interview) &&
    slotStatus === 'accepted' &&
    applicationStatus === 'interview_scheduled'
  ) {
    return interview;
  }
  const message = `interview ${id} is ${interviewStatus}, its slot ${slotStatus} and its application ${applicationStatus}`;
  throw createRefusal('failed-precondition', 'interview-ended', message);
}

function assertJoinWindowOpen(interview: Interview, now: number): void {
  const state = getJoinWindowState(interview, now);
  if (state === 'open') return;
  const reason = state === 'closed' ? 'join-window-closed' : 'join-window-not-open';
  throw createRefusal('failed-precondition', reason, `join window of interview ${interview.id} is ${state} at ${now}`);
}

/** Writes the participant record that the security rules require, with a new `sessionId`. */
export async function admitParticipant(
  firestore: Firestore,
  request: AdmissionRequest,
  now: number,
): Promise<Admission> {
  const { interviewId, uid, displayName } = request;
  const interviewReference = firestore.collection('interviews').doc(interviewId);
  const interview = parseDocument(await interviewReference.get(), interviewSchema);
  const role = interview && getRole(interview, request);
  if (!interview || !role) {
    throw createRefusal('not-found', 'interview-not-found', `user ${uid} has no interview ${interviewId}`);
  }
  assertJoinWindowOpen(interview, now);
  const participantCollection = firestore.collection(getParticipantsPath(interview.roomName));

  return firestore.runTransaction(async (transaction) => {
    const { startedAt } = await lockScheduledInterview(firestore, transaction, interview);
    const participants = parseDocuments(await participantCollection.get(), roomParticipantSchema);
    const otherParticipants = participants.filter(({ id }) => id !== uid);
    if (role === 'interviewer') await assertInterviewerCapacity(firestore, interview.roomName, otherParticipants);

    const sessionId = randomUUID();
    const expiresAt = getJoinWindow(interview).closesAt;
    transaction.set(participantCollection.doc(uid), {
      role,
      displayName,
      sessionId,
      admittedAt: Timestamp.fromMillis(now),
      expiresAt: Timestamp.fromMillis(expiresAt),
      isPresent: true,
      hasConnected: participants.some(({ id, hasConnected }) => id === uid && hasConnected),
      isMicOn: false,
      isCameraOn: false,
      isAudioOnly: false,
    });
    // Written on every admission, which serialises them and so protects the capacity check.
    transaction.update(interviewReference, { status: 'live', startedAt: Timestamp.fromMillis(startedAt ?? now) });
    return { roomName: interview.roomName, sessionId, expiresAt };
  });
}
