import {
  applicationSchema,
  getStatusAfterInterview,
  interviewSchema,
  isInterviewPending,
  type Interview,
  type InterviewOutcome,
} from '@rolelight/domain';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { deleteRoom } from '../rooms/deleteRoom';
import { parseDocument } from '../shared/records';

async function applyOutcomeToApplication(
  transaction: Transaction,
  applicationReference: DocumentReference,
  outcome: InterviewOutcome,
): Promise<void> {
  const application = parseDocument(await transaction.get(applicationReference), applicationSchema);
  if (!application) return;
  const status = getStatusAfterInterview(application, outcome);
  if (status !== application.status) {
    transaction.update(applicationReference, { status, updatedAt: FieldValue.serverTimestamp() });
  }
}

/** Returns the interview's final status, which differs from `outcome` if it had already ended otherwise. */
export async function endInterview(
  firestore: Firestore,
  interviewId: string,
  outcome: InterviewOutcome,
  now: number,
): Promise<Interview['status']> {
  const interviewReference = firestore.collection('interviews').doc(interviewId);
  const { roomName, status } = await firestore.runTransaction(async (transaction): Promise<Interview> => {
    const interview = parseDocument(await transaction.get(interviewReference), interviewSchema);
    if (!interview) throw new Error(`interview ${interviewId} is missing or malformed`);
    if (!isInterviewPending(interview)) return interview;

    if (interview.applicationId) {
      const applicationReference = firestore.collection('applications').doc(interview.applicationId);
      await applyOutcomeToApplication(transaction, applicationReference, outcome);
    }
    transaction.update(interviewReference, { status: outcome, endedAt: Timestamp.fromMillis(now) });
    return { ...interview, status: outcome };
  });
  // Also runs for an interview that had already ended, so that a retry finishes a failed cleanup.
  await deleteRoom(firestore, roomName);
  return status;
}
