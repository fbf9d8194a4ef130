import { SECOND_MS } from '@rolelight/domain';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { CallableContext } from '../common/callable';
import { parseDocument } from '../common/records';
import { createRefusal } from '../common/refusal';

/** A transfer has to start within this time. It may take longer to finish. */
export const UPLOAD_URL_LIFETIME_SEC = 120;

const MAX_RESERVATION_COUNT = 5;

const uploadRecordSchema = z.object({
  reservations: z.array(z.object({ mediaPublicId: z.string(), expiresAt: z.number() })),
});

/** The server-only document exists from the account's first signed upload until its files are deleted with it. */
export function getUploadRecordReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('mediaUploads').doc(uid);
}

/** Limits the keys that one account can upload to at a time. The transaction serialises concurrent requests. */
export function reserveUpload({ firestore, caller, now }: CallableContext, mediaPublicId: string): Promise<void> {
  const reference = getUploadRecordReference(firestore, caller.uid);
  return firestore.runTransaction(async (transaction) => {
    const record = parseDocument(await transaction.get(reference), uploadRecordSchema);
    const otherReservations = (record?.reservations ?? []).filter(
      (reservation) => reservation.expiresAt > now && reservation.mediaPublicId !== mediaPublicId,
    );
    if (otherReservations.length >= MAX_RESERVATION_COUNT) {
      const message = `caller has ${otherReservations.length} unexpired upload URLs, limit ${MAX_RESERVATION_COUNT}`;
      throw createRefusal('resource-exhausted', 'too-many-uploads', message);
    }
    const expiresAt = now + UPLOAD_URL_LIFETIME_SEC * SECOND_MS;
    transaction.set(reference, { reservations: [...otherReservations, { mediaPublicId, expiresAt }] });
  });
}
