import { getMediaPrefix } from '@rolelight/domain';
import { getAdminFirestore } from '../common/firebase';
import { createBucket } from './bucket';
import { parseMediaConfig } from './mediaConfig';
import { getUploadRecordReference } from './uploadReservations';

export async function deleteStoredFiles(uid: string): Promise<void> {
  const bucket = createBucket(parseMediaConfig(process.env));
  await bucket.deleteObjects(await bucket.listObjects(getMediaPrefix(uid)));
  // Deleted last, so that a call after a failure still finds the record.
  await getUploadRecordReference(getAdminFirestore(), uid).delete();
}

/**
 * An account without an upload record was never given an upload URL, so it needs no storage server. For any other
 * account, missing configuration or a storage error rejects.
 */
export async function deleteAccountMedia(uid: string): Promise<void> {
  const uploadRecord = await getUploadRecordReference(getAdminFirestore(), uid).get();
  if (uploadRecord.exists) await deleteStoredFiles(uid);
}
