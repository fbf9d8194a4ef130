import { admitParticipant } from '@rolelight/backend';
import { getParticipantsPath, interviewSchema, type Interview, type Presence } from '@rolelight/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';

const INTERVIEWERS = [
  { uid: 'stand-in-interviewer-1', displayName: 'Priya Raman' },
  { uid: 'stand-in-interviewer-2', displayName: 'Jonas Weber' },
  { uid: 'stand-in-interviewer-3', displayName: 'Amara Okafor-Lindqvist' },
];

async function readInterview(firestore: Firestore, interviewId: string): Promise<Interview> {
  const snapshot = await firestore.collection('interviews').doc(interviewId).get();
  if (!snapshot.exists) throw new Error(`interview ${interviewId} does not exist`);
  return interviewSchema.parse({ ...snapshot.data(), id: interviewId });
}

async function readPresentInterviewers(firestore: Firestore, roomName: string): Promise<QueryDocumentSnapshot[]> {
  const participants = firestore.collection(getParticipantsPath(roomName));
  return (await participants.where('role', '==', 'interviewer').where('isPresent', '==', true).get()).docs;
}

/** Admits the next stand-in interviewer as connected. Only the fake room shows them, since they send no media. */
export async function joinAsInterviewer(firestore: Firestore, interviewId: string): Promise<void> {
  const { companyId, roomName } = await readInterview(firestore, interviewId);
  const presentUids = (await readPresentInterviewers(firestore, roomName)).map(({ id }) => id);
  const interviewer = INTERVIEWERS.find(({ uid }) => !presentUids.includes(uid));
  if (!interviewer) throw new Error(`interview ${interviewId} already has ${INTERVIEWERS.length} interviewers`);

  await admitParticipant(firestore, { interviewId, companyId, ...interviewer }, Date.now());
  const presence: Partial<Presence> = { hasConnected: true, isMicOn: true, isCameraOn: true };
  await firestore.collection(getParticipantsPath(roomName)).doc(interviewer.uid).update(presence);
}

export async function leaveAsInterviewer(firestore: Firestore, interviewId: string): Promise<void> {
  const { roomName } = await readInterview(firestore, interviewId);
  const lastInterviewer = (await readPresentInterviewers(firestore, roomName)).at(-1);
  if (!lastInterviewer) throw new Error(`interview ${interviewId} has no interviewer in its room`);
  await lastInterviewer.ref.update({ isPresent: false });
}
