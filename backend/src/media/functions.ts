import { signMediaUrlContract } from '@rolelight/domain';
import { onDocumentDeleted } from 'firebase-functions/firestore';
import { defineCallable } from '../common/callable';
import { createBucket } from './bucket';
import { deleteStoredFiles } from './deleteAccountMedia';
import { MEDIA_SECRETS, parseMediaConfig } from './mediaConfig';
import { signMediaRequest } from './signMediaRequest';

export const signMediaUrl = defineCallable(
  signMediaUrlContract,
  (context, request) => signMediaRequest(context, createBucket(parseMediaConfig(process.env)), request),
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
