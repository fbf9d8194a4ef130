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
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { deleteRoom } from '../rooms/deleteRoom';
import { parseDocument } from '../common/records';

function parseInterview(snapshot: DocumentSnapshot | undefined): Interview {
  const interview = snapshot && parseDocument(snapshot, interviewSchema);
  if (!interview) throw new Error(`interview ${snapshot?.id} is missing or malformed`);
  return interview;
}

function updateApplicationStatus(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  outcome: InterviewOutcome,
): void {
  const application = parseDocument(snapshot, applicationSchema);
  if (!application) return;
  const status = getStatusAfterInterview(application, outcome);
  if (status !== application.status) {
    transaction.update(snapshot.ref, { status, updatedAt: FieldValue.serverTimestamp() });
  }
}

function storeOutcome(
  firestore: Firestore,
  { id, applicationId }: Interview,
  outcome: InterviewOutcome,
  now: number,
): Promise<Interview['status']> {
  const interviewReference = firestore.collection('interviews').doc(id);
  const references = [interviewReference];
  if (applicationId) references.push(firestore.collection('applications').doc(applicationId));

  return firestore.runTransaction(async (transaction) => {
    const [interviewSnapshot, applicationSnapshot] = await transaction.getAll(...references);
    const interview = parseInterview(interviewSnapshot);
    if (!isInterviewPending(interview)) return interview.status;
    transaction.update(interviewReference, { status: outcome, endedAt: Timestamp.fromMillis(now) });
    if (applicationSnapshot) updateApplicationStatus(transaction, applicationSnapshot, outcome);
    return outcome;
  });
}

/** Returns the interview's final status, which differs from `outcome` if it had already ended otherwise. */
export async function endInterview(
  firestore: Firestore,
  interviewId: string,
  outcome: InterviewOutcome,
  now: number,
): Promise<Interview['status']> {
  const interview = parseInterview(await firestore.collection('interviews').doc(interviewId).get());
  const status = isInterviewPending(interview)
    ? await storeOutcome(firestore, interview, outcome, now)
    : interview.status;
  // Also runs for an interview that had already ended, so that a retry finishes a failed cleanup.
  await deleteRoom(firestore, interview.roomName);
  return status;
}
