import type { Firestore } from 'firebase-admin/firestore';
import { endInterview } from './endInterview';

/** Events can arrive late or twice, so the slot's current status decides and the event's does not. */
export async function cancelSlotInterviews(firestore: Firestore, slotId: string, now: number): Promise<void> {
  const interviews = await firestore.collection('interviews').where('slotId', '==', slotId).get();
  const slot = await firestore.collection('slots').doc(slotId).get();
  if (slot.get('status') === 'accepted') return;
  await Promise.all(interviews.docs.map(({ id }) => endInterview(firestore, id, 'cancelled', now)));
}
