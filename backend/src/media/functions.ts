import { introVideoSchema, signMediaUrlContract } from '@rolelight/domain';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { defineCallable } from '../common/callable';
import { getAdminFirestore } from '../common/firebase';
import { parseDocument } from '../common/records';
import { deleteAbandonedUploads, deleteUnpublishedFile } from './abandonedUploads';
import { createBucket, type Bucket } from './bucket';
import { deleteStoredFiles } from './deleteAccountMedia';
import { MEDIA_SECRETS, parseMediaConfig } from './mediaConfig';
import { signMediaRequest } from './signMediaRequest';

const openBucket = (): Bucket => createBucket(parseMediaConfig(process.env));

export const signMediaUrl = defineCallable(
  signMediaUrlContract,
  (context, request) => signMediaRequest(context, openBucket(), request),
  { secrets: MEDIA_SECRETS },
);

/**
 * A signed URL cannot be revoked, so a transfer can finish after its account was deleted. This runs when the
 * deletion marker expires, long after the last such transfer.
 */
export const deleteLateUploads = onDocumentDeleted(
  { document: 'accountDeletions/{uid}', secrets: MEDIA_SECRETS, retry: true },
  ({ params }) => deleteStoredFiles(params.uid),
);

export const deleteAbandonedUploadsOnSchedule = onSchedule({ schedule: 'every 24 hours', timeoutSeconds: 540 }, () =>
  deleteAbandonedUploads(getAdminFirestore(), Date.now()),
);

/** A trigger, so that the record goes before its file and a storage failure is retried. */
export const deleteUnpublishedFileOnDeletion = onDocumentDeleted(
  { document: 'introVideos/{videoId}', secrets: MEDIA_SECRETS, retry: true },
  async ({ data }) => {
    const deletedVideo = data && parseDocument(data, introVideoSchema);
    if (deletedVideo) await deleteUnpublishedFile(getAdminFirestore(), openBucket, deletedVideo);
  },
);
