import { applicationSchema, slotSchema, type Application, type Slot } from '@rolelight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallableContext } from '../shared/callable';
import { parseDocument } from '../shared/records';
import { createRefusal } from '../shared/refusal';

/** Another candidate's slot is refused like a missing one, so that its existence is not disclosed. */
export async function readOwnSlot(
  { firestore, caller }: CallableContext,
  transaction: Transaction,
  slotId: string,
): Promise<{ slot: Slot; application: Application }> {
  const slot = parseDocument(await transaction.get(firestore.collection('slots').doc(slotId)), slotSchema);
  if (slot) {
    const applicationReference = firestore.collection('applications').doc(slot.applicationId);
    const application = parseDocument(await transaction.get(applicationReference), applicationSchema);
    if (application?.profileId === caller.uid) return { slot, application };
  }
  throw createRefusal('not-found', 'slot-not-found', `caller has no slot ${slotId}`);
}
