import { getSlotRefusalReason, type Application, type Slot } from '@rolelight/domain';
import { FieldValue, Timestamp, type DocumentData, type Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import type { CallableContext } from '../common/callable';
import { createRefusal } from '../common/refusal';
import { readOwnSlot } from './readOwnSlot';

// An interview outlives its candidate's account, so neither its id nor `roomName` derives from the uid.
function buildInterviewDocument(slot: Slot, application: Application): DocumentData {
  return {
    applicationId: application.id,
    slotId: slot.id,
    profileId: application.profileId,
    companyId: application.companyId,
    jobId: application.jobId,
    roomName: randomUUID(),
    status: 'scheduled',
    startAt: Timestamp.fromMillis(slot.startAt),
    durationMin: slot.durationMin,
    startedAt: null,
    endedAt: null,
  };
}

async function findInterviewId(firestore: Firestore, slot: Slot): Promise<string | null> {
  if (slot.status !== 'accepted') return null;
  const interviews = await firestore.collection('interviews').where('slotId', '==', slot.id).get();
  return interviews.docs.find((interview) => interview.get('status') !== 'cancelled')?.id ?? null;
}

/** A repeated call returns the interview that the first call created. */
export function handleAcceptSlot(
  context: CallableContext,
  { slotId }: { slotId: string },
): Promise<{ interviewId: string }> {
  const { firestore, now } = context;
  return firestore.runTransaction(async (transaction) => {
    const { slot, application, slots } = await readOwnSlot(context, transaction, slotId);
    const existingInterviewId = await findInterviewId(firestore, slot);
    if (existingInterviewId) return { interviewId: existingInterviewId };

    const refusalReason = getSlotRefusalReason(slot, application, now);
    if (refusalReason) {
      const values = `status ${slot.status}, startAt ${slot.startAt}, application status ${application.status}`;
      throw createRefusal('failed-precondition', refusalReason, `slot ${slotId} cannot be accepted: ${values}`);
    }

    for (const { id } of slots.filter(({ status }) => status === 'proposed')) {
      transaction.update(firestore.collection('slots').doc(id), { status: id === slotId ? 'accepted' : 'declined' });
    }
    transaction.update(firestore.collection('applications').doc(application.id), {
      status: 'interview_scheduled',
      updatedAt: FieldValue.serverTimestamp(),
    });
    const interviewReference = firestore.collection('interviews').doc();
    transaction.create(interviewReference, buildInterviewDocument(slot, application));
    return { interviewId: interviewReference.id };
  });
}
