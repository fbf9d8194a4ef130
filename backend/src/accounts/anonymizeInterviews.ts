import type { Firestore, QueryDocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { endInterview } from '../interviews/endInterview';
import { processConcurrently } from '../shared/processConcurrently';
import { redactPersonalData, type PersonalData } from './redaction/redactPersonalData';

function redactField(
  transaction: Transaction,
  snapshot: QueryDocumentSnapshot,
  field: string,
  personalData: PersonalData,
): void {
  const text: unknown = snapshot.get(field);
  if (typeof text === 'string') transaction.update(snapshot.ref, { [field]: redactPersonalData(text, personalData) });
}

// One transaction, because a retry finds the feedback only through the `profileId` that this clears.
function anonymizeInterview(firestore: Firestore, interviewId: string, personalData: PersonalData): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const feedback = await transaction.get(firestore.collection('feedback').where('interviewId', '==', interviewId));
    const scoreGroups = await Promise.all(
      feedback.docs.map(({ id }) =>
        transaction.get(firestore.collection('criterionScores').where('feedbackId', '==', id)),
      ),
    );

    for (const snapshot of feedback.docs) redactField(transaction, snapshot, 'comments', personalData);
    for (const snapshot of scoreGroups.flatMap(({ docs }) => docs)) {
      redactField(transaction, snapshot, 'note', personalData);
    }
    transaction.update(firestore.collection('interviews').doc(interviewId), {
      profileId: null,
      applicationId: null,
      slotId: null,
    });
  });
}

/** Ends the interviews of `uid`, removes their rooms, and redacts their feedback, drafts included. */
export async function anonymizeInterviews(
  firestore: Firestore,
  uid: string,
  personalData: PersonalData,
  now: number,
): Promise<void> {
  const interviews = await firestore.collection('interviews').where('profileId', '==', uid).select().get();
  await processConcurrently(interviews.docs, async ({ id }) => {
    await endInterview(firestore, id, 'cancelled', now);
    await anonymizeInterview(firestore, id, personalData);
  });
}
