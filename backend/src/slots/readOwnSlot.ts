import { applicationSchema, slotSchema, type Application, type Slot } from '@rolelight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { HttpsError } from 'firebase-functions/https';
import type { CallableContext } from '../common/callable';
import { parseDocument } from '../common/records';
import { createRefusal } from '../common/refusal';

interface OwnSlot {
  slot: Slot;
  application: Application;
  /** All slots of `application`, including `slot`. */
  slots: Slot[];
}

// Another candidate's slot is refused like a missing one, so that its existence is not disclosed.
function createNotFoundRefusal(slotId: string): HttpsError {
  return createRefusal('not-found', 'slot-not-found', `caller has no slot ${slotId}`);
}

/** Locks the documents by id in one read. A query in the transaction would also lock a range of other slots. */
export async function readOwnSlot(
  { firestore, caller }: CallableContext,
  transaction: Transaction,
  slotId: string,
): Promise<OwnSlot> {
  const slotCollection = firestore.collection('slots');
  const applicationId = parseDocument(await slotCollection.doc(slotId).get(), slotSchema)?.applicationId;
  if (!applicationId) throw createNotFoundRefusal(slotId);
  const { docs } = await slotCollection.where('applicationId', '==', applicationId).select().get();

  const [applicationSnapshot, ...slotSnapshots] = await transaction.getAll(
    firestore.collection('applications').doc(applicationId),
    ...docs.map(({ ref }) => ref),
  );
  const application = applicationSnapshot && parseDocument(applicationSnapshot, applicationSchema);
  const slots = slotSnapshots.flatMap((snapshot) => parseDocument(snapshot, slotSchema) ?? []);
  const slot = slots.find(({ id }) => id === slotId);
  if (!slot || application?.profileId !== caller.uid) throw createNotFoundRefusal(slotId);
  return { slot, application, slots };
}
