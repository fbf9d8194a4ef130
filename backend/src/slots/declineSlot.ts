import type { CallableContext } from '../common/callable';
import { createRefusal } from '../common/refusal';
import { readOwnSlot } from './readOwnSlot';

export function handleDeclineSlot(context: CallableContext, { slotId }: { slotId: string }): Promise<null> {
  const { firestore } = context;
  return firestore.runTransaction(async (transaction) => {
    const { slot } = await readOwnSlot(context, transaction, slotId);
    if (slot.status === 'declined') return null;
    if (slot.status !== 'proposed') {
      const message = `slot ${slotId} has status ${slot.status}, expected proposed`;
      throw createRefusal('failed-precondition', 'slot-unavailable', message);
    }
    transaction.update(firestore.collection('slots').doc(slotId), { status: 'declined' });
    return null;
  });
}
