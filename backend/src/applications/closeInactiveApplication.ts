import {
  applicationSchema,
  interviewSchema,
  isApplicationActive,
  isInterviewPending,
  type Application,
  type Interview,
} from '@rolelight/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { endInterview } from '../interviews/endInterview';
import { parseDocument, parseDocuments } from '../common/records';

// The slot of an interview that has already ended stays `accepted`.
async function closeOpenSlots(firestore: Firestore, application: Application, interviews: Interview[]): Promise<void> {
  const pendingSlotIds = interviews.filter(isInterviewPending).map(({ slotId }) => slotId);
  const status = application.status === 'withdrawn' ? 'declined' : 'cancelled';
  const slots = await firestore.collection('slots').where('applicationId', '==', application.id).get();
  const openSlots = slots.docs.filter((slot) => slot.get('status') === 'proposed' || pendingSlotIds.includes(slot.id));
  await Promise.all(openSlots.map(({ ref }) => ref.update({ status })));
}

/** Closes the open slots and cancels the pending interview of a rejected or withdrawn application. */
export async function closeInactiveApplication(
  firestore: Firestore,
  applicationId: string,
  now: number,
): Promise<void> {
  const application = parseDocument(
    await firestore.collection('applications').doc(applicationId).get(),
    applicationSchema,
  );
  if (!application || isApplicationActive(application)) return;

  const interviewQuery = firestore.collection('interviews').where('applicationId', '==', applicationId);
  const interviews = parseDocuments(await interviewQuery.get(), interviewSchema);
  await closeOpenSlots(firestore, application, interviews);
  await Promise.all(interviews.map(({ id }) => endInterview(firestore, id, 'cancelled', now)));
}
