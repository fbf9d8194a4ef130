import { buildMediaPublicId, DAY_MS, mediaPublicIdSchema, UNPUBLISHED_VIDEO_TTL_MS } from '@rolelight/domain';
import type { IntroVideo } from '@rolelight/domain';
import { GrpcStatus, Timestamp, type Firestore } from 'firebase-admin/firestore';
import { ignoreErrorCode } from '../common/ignoreErrorCode';
import { processConcurrently } from '../common/processConcurrently';
import type { Bucket } from './bucket';
import { getPublishedMediaId } from './publishedVideo';
import { getUploadRecordReference } from './uploadReservations';

// Each attempt writes the record's status, so this protects a running one whatever its device's clock shows.
const MIN_IDLE_TIME_MS = DAY_MS;

/** Deletes the records of uploads that no device has finished. Each deletion triggers that of its file. */
export async function deleteAbandonedUploads(firestore: Firestore, now: number): Promise<void> {
  const expiredVideos = await firestore
    .collection('introVideos')
    .where('status', 'in', ['processing', 'uploading', 'failed'])
    .where('createdAt', '<=', Timestamp.fromMillis(now - UNPUBLISHED_VIDEO_TTL_MS))
    .get();
  const idleVideos = expiredVideos.docs.filter(({ updateTime }) => now - updateTime.toMillis() >= MIN_IDLE_TIME_MS);
  // The precondition keeps a record that a device has retried or published since the query.
  await processConcurrently(idleVideos, ({ ref, updateTime }) =>
    ignoreErrorCode(ref.delete({ lastUpdateTime: updateTime }), GrpcStatus.FAILED_PRECONDITION),
  );
}

/** Deletes the file that the upload of `deletedVideo` may have stored, unless that upload was published. */
export async function deleteUnpublishedFile(
  firestore: Firestore,
  openBucket: () => Bucket,
  deletedVideo: IntroVideo,
): Promise<void> {
  const { id, profileId, status } = deletedVideo;
  const key = buildMediaPublicId(profileId, id);
  // The client chooses the id, which must not lead out of its owner's prefix.
  if (status === 'ready' || !mediaPublicIdSchema.safeParse(key).success) return;
  // An account without an upload record has no files, and needs no storage server.
  const uploadRecord = await getUploadRecordReference(firestore, profileId).get();
  if (!uploadRecord.exists || key === (await getPublishedMediaId(firestore, profileId))) return;
  await openBucket().deleteObjects([{ key }]);
}
