import { getMediaPrefix, type MediaRequest, type SignedRequest } from '@rolelight/domain';
import type { CallableContext } from '../common/callable';
import { createRefusal } from '../common/refusal';
import type { Bucket } from './bucket';
import { canAccessMedia } from './mediaAccess';
import { getPublishedMediaId } from './publishedVideo';
import { reserveUpload, UPLOAD_URL_LIFETIME_SEC } from './uploadReservations';

const PLAYBACK_URL_LIFETIME_SEC = 600;
const DELETION_URL_LIFETIME_SEC = 60;

// The newest unpublished files are kept because the edit that publishes one may still be queued on a device.
const RETAINED_UNPUBLISHED_FILE_COUNT = 3;

async function deleteAbandonedFiles({ firestore, caller }: CallableContext, bucket: Bucket): Promise<void> {
  const objects = await bucket.listObjects(getMediaPrefix(caller.uid));
  const publishedMediaId = await getPublishedMediaId(firestore, caller.uid);
  const abandonedObjects = objects
    .filter(({ key }) => key !== publishedMediaId)
    .sort((first, second) => second.modifiedAt - first.modifiedAt)
    .slice(RETAINED_UNPUBLISHED_FILE_COUNT);
  await bucket.deleteObjects(abandonedObjects);
}

export async function signMediaRequest(
  context: CallableContext,
  bucket: Bucket,
  request: MediaRequest,
): Promise<SignedRequest> {
  const { operation, mediaPublicId } = request;
  if (!(await canAccessMedia(context, request))) {
    throw createRefusal('permission-denied', 'media-access-denied', `caller may not ${operation} ${mediaPublicId}`);
  }
  switch (operation) {
    case 'play':
      return bucket.signRequest(mediaPublicId, { method: 'GET', lifetimeSec: PLAYBACK_URL_LIFETIME_SEC });
    case 'delete':
      return bucket.signRequest(mediaPublicId, { method: 'DELETE', lifetimeSec: DELETION_URL_LIFETIME_SEC });
    case 'upload':
      await reserveUpload(context, mediaPublicId);
      await deleteAbandonedFiles(context, bucket);
      return bucket.signRequest(mediaPublicId, {
        method: 'PUT',
        lifetimeSec: UPLOAD_URL_LIFETIME_SEC,
        // If-None-Match stops the URL from overwriting a stored video.
        headers: { 'Content-Type': 'video/mp4', 'Content-Length': String(request.sizeBytes), 'If-None-Match': '*' },
      });
  }
}
