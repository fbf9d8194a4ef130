import { splitIntoChunks } from '@rolelight/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { endInterview } from '../interviews/endInterview';
import { processConcurrently } from '../common/processConcurrently';
import { queryByValues } from '../common/queryByValues';
import { redactPersonalData, type PersonalData } from './redaction/redactPersonalData';

const INTERVIEW_BATCH_SIZE = 10;

const getId = ({ id }: QueryDocumentSnapshot): string => id;

// One batch, because a retry finds the feedback only through the `profileId` that this clears.
async function anonymizeBatch(firestore: Firestore, interviewIds: string[], personalData: PersonalData): Promise<void> {
  const batch = firestore.batch();

  function redactField(snapshot: QueryDocumentSnapshot, fieldName: string): void {
    const text: unknown = snapshot.get(fieldName);
    if (typeof text !== 'string') return;
    const fields = { [fieldName]: redactPersonalData(text, personalData) };
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  }

  const feedbackList = await queryByValues(firestore.collection('feedback'), 'interviewId', interviewIds);
  const scores = await queryByValues(firestore.collection('criterionScores'), 'feedbackId', feedbackList.map(getId));
  for (const feedback of feedbackList) redactField(feedback, 'comments');
  for (const score of scores) redactField(score, 'note');
  for (const id of interviewIds) {
    batch.update(firestore.collection('interviews').doc(id), { profileId: null, applicationId: null, slotId: null });
  }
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
  await processConcurrently(splitIntoChunks(interviews.docs.map(getId), INTERVIEW_BATCH_SIZE), async (interviewIds) => {
    await processConcurrently(interviewIds, (id) => endInterview(firestore, id, 'cancelled', now));
    await anonymizeBatch(firestore, interviewIds, personalData);
  });
}
