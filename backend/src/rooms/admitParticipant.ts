import {
  applicationSchema,
  getJoinWindow,
  getJoinWindowState,
  getParticipantsPath,
  interviewSchema,
  isInterviewPending,
  MAX_INTERVIEWER_COUNT,
  roomParticipantSchema,
  slotSchema,
  type Interview,
  type RoomParticipant,
} from '@rolelight/domain';
import { Timestamp, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { parseDocument, parseDocuments } from '../shared/records';
import { createRefusal } from '../shared/refusal';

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

/** Reads the slot and application too, because the trigger that cancels an interview runs after they change. */
async function assertStillScheduled(
  firestore: Firestore,
  transaction: Transaction,
  interview: Interview,
): Promise<void> {
  const { id, status, slotId, applicationId } = interview;
  if (!isInterviewPending(interview) || !slotId || !applicationId) {
    throw createRefusal('failed-precondition', 'interview-ended', `interview ${id} has status ${status}`);
  }
  const [slotSnapshot, applicationSnapshot] = await Promise.all([
    transaction.get(firestore.collection('slots').doc(slotId)),
    transaction.get(firestore.collection('applications').doc(applicationId)),
  ]);
  const slotStatus = parseDocument(slotSnapshot, slotSchema)?.status;
  const applicationStatus = parseDocument(applicationSnapshot, applicationSchema)?.status;
  if (slotStatus !== 'accepted' || applicationStatus !== 'interview_scheduled') {
    const message = `interview ${id} has slot status ${slotStatus} and application status ${applicationStatus}`;
    throw createRefusal('failed-precondition', 'interview-ended', message);
  }
}

function assertJoinWindowOpen(interview: Interview, now: number): void {
  const state = getJoinWindowState(interview, now);
  if (state === 'open') return;
  const reason = state === 'closed' ? 'join-window-closed' : 'join-window-not-open';
  throw createRefusal('failed-precondition', reason, `join window of interview ${interview.id} is ${state} at ${now}`);
}

function assertInterviewerCapacity(participants: RoomParticipant[], uid: string): void {
  const others = participants.filter(({ id, role, isPresent }) => id !== uid && role === 'interviewer' && isPresent);
  if (others.length >= MAX_INTERVIEWER_COUNT) {
    throw createRefusal('resource-exhausted', 'room-full', `room already has ${others.length} interviewers`);
  }
}

/** Writes the participant record that the security rules require, with a new `sessionId`. */
export function admitParticipant(firestore: Firestore, request: AdmissionRequest, now: number): Promise<Admission> {
  const { interviewId, uid, displayName } = request;
  const interviewReference = firestore.collection('interviews').doc(interviewId);

  return firestore.runTransaction(async (transaction) => {
    const interview = parseDocument(await transaction.get(interviewReference), interviewSchema);
    const role = interview && getRole(interview, request);
    if (!interview || !role) {
      throw createRefusal('not-found', 'interview-not-found', `user ${uid} has no interview ${interviewId}`);
    }
    const participantCollection = firestore.collection(getParticipantsPath(interview.roomName));
    const [participantsSnapshot] = await Promise.all([
      transaction.get(participantCollection),
      assertStillScheduled(firestore, transaction, interview),
    ]);
    const participants = parseDocuments(participantsSnapshot, roomParticipantSchema);
    assertJoinWindowOpen(interview, now);
    if (role === 'interviewer') assertInterviewerCapacity(participants, uid);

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
    if (interview.status === 'scheduled') {
      transaction.update(interviewReference, { status: 'live', startedAt: Timestamp.fromMillis(now) });
    }
    return { roomName: interview.roomName, sessionId, expiresAt };
  });
}
