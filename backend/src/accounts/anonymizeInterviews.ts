import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { endInterview } from '../interviews/endInterview';
import { processConcurrently } from '../shared/processConcurrently';
import { redactPersonalData, type PersonalData } from './redaction/redactPersonalData';

// One batch, because a retry finds the feedback only through the `profileId` that this clears.
async function anonymizeInterview(
  firestore: Firestore,
  interviewId: string,
  personalData: PersonalData,
): Promise<void> {
  const batch = firestore.batch();

  function redactField(snapshot: QueryDocumentSnapshot, fieldName: string): void {
    const text: unknown = snapshot.get(fieldName);
    if (typeof text !== 'string') return;
    const fields = { [fieldName]: redactPersonalData(text, personalData) };
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  }

  const feedback = await firestore.collection('feedback').where('interviewId', '==', interviewId).get();
  for (const feedbackSnapshot of feedback.docs) {
    redactField(feedbackSnapshot, 'comments');
    const scores = await firestore.collection('criterionScores').where('feedbackId', '==', feedbackSnapshot.id).get();
    for (const scoreSnapshot of scores.docs) redactField(scoreSnapshot, 'note');
  }
  batch.update(firestore.collection('interviews').doc(interviewId), {
    profileId: null,
    applicationId: null,
    slotId: null,
  });
  await batch.commit();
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
