import { admitParticipant } from '@rolelight/backend';
import { getAdminFirestore } from '@rolelight/backend/src/common/firebase';
import { getParticipantsPath, interviewSchema, type Presence } from '@rolelight/domain';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { readRecord } from '../../database/records';

const INTERVIEWERS = [
  { uid: 'stand-in-interviewer-1', displayName: 'Priya Raman' },
  { uid: 'stand-in-interviewer-2', displayName: 'Jonas Weber' },
  { uid: 'stand-in-interviewer-3', displayName: 'Amara Okafor-Lindqvist' },
];

async function readPresentInterviewers(roomName: string): Promise<QueryDocumentSnapshot[]> {
  const participants = getAdminFirestore().collection(getParticipantsPath(roomName));
  return (await participants.where('role', '==', 'interviewer').where('isPresent', '==', true).get()).docs;
}

/** Admits the next stand-in interviewer as connected. Only the fake room shows them, since they send no media. */
export async function joinAsInterviewer(interviewId: string): Promise<void> {
  const { companyId, roomName } = await readRecord('interviews', interviewId, interviewSchema);
  const presentUids = (await readPresentInterviewers(roomName)).map(({ id }) => id);
  const interviewer = INTERVIEWERS.find(({ uid }) => !presentUids.includes(uid));
  if (!interviewer) throw new Error(`interview ${interviewId} already has ${INTERVIEWERS.length} interviewers`);

  await admitParticipant(getAdminFirestore(), { interviewId, companyId, ...interviewer }, Date.now());
  const presence: Partial<Presence> = { hasConnected: true, isMicOn: true, isCameraOn: true };
  await getAdminFirestore().collection(getParticipantsPath(roomName)).doc(interviewer.uid).update(presence);
}

export async function leaveAsInterviewer(interviewId: string): Promise<void> {
  const { roomName } = await readRecord('interviews', interviewId, interviewSchema);
  const lastInterviewer = (await readPresentInterviewers(roomName)).at(-1);
  if (!lastInterviewer) throw new Error(`interview ${interviewId} has no interviewer in its room`);
  await lastInterviewer.ref.update({ isPresent: false });
}
