import { buildMediaPublicId, introVideoSchema } from '@rolelight/domain';
import type { IntroVideo } from '@rolelight/domain';
import type { StoredMedia } from '../../services/introVideo/mediaStore';
import { applyEdit, defineCollectionResource } from '../core/resource';
import type { DocumentWrite } from '../queue/edit';
import type { Account } from '../session/account';
import { getMediaDeletionsPath } from './mediaDeletions';

const CONFLICT_REASON = 'It conflicts with a change from another device.';

export const introVideosResource = defineCollectionResource({
  key: 'introVideos',
  schema: introVideoSchema,
  getPath: () => 'introVideos',
  ownerField: 'profileId',
});

/** Every method queues one edit. Removing a record also schedules the deletion of its stored file. */
export interface VideoRecords {
  createVideo(videoId: string, durationSec: number): Promise<void>;
  saveStatus(videoId: string, status: Exclude<IntroVideo['status'], 'ready'>): Promise<void>;
  /** Marks the video ready, points the profile at it and removes the previous video, atomically. */
  publishVideo(videoId: string, media: StoredMedia): Promise<void>;
  removeUnpublishedVideo(videoId: string): Promise<void>;
  removePublishedVideo(): Promise<void>;
}

const getVideoPath = (videoId: string): string => `introVideos/${videoId}`;

export function createVideoRecords({ uid, cache, queue }: Account): VideoRecords {
  function listReadyVideos(): IntroVideo[] {
    const confirmedVideos = cache.queryClient.getQueryData<IntroVideo[]>([introVideosResource.key]) ?? [];
    return queue.store
      .getState()
      .pendingEdits.reduce((videos, edit) => applyEdit(introVideosResource, videos, edit, uid), confirmedVideos)
      .filter(({ status }) => status === 'ready');
  }

  function buildRemovalWrites({ id, mediaPublicId }: Pick<IntroVideo, 'id' | 'mediaPublicId'>): DocumentWrite[] {
    return [
      { type: 'delete', path: getVideoPath(id) },
      { type: 'merge', path: `${getMediaDeletionsPath(uid)}/${id}`, fields: { mediaPublicId } },
    ];
  }

  function buildProfileWrite(introVideoId: string | null): DocumentWrite {
    return { type: 'merge', path: `profiles/${uid}`, fields: { introVideoId }, timestampFields: ['updatedAt'] };
  }

  function enqueueBackgroundWrites(writes: DocumentWrite[]): Promise<void> {
    return queue.enqueue({ writes, refusalNotice: null });
  }

  return {
    createVideo(videoId, durationSec) {
      const fields = { profileId: uid, mediaPublicId: '', url: '', durationSec, status: 'processing' };
      const path = getVideoPath(videoId);
      return enqueueBackgroundWrites([{ type: 'create', path, fields, timestampFields: ['createdAt'] }]);
    },

    saveStatus: (videoId, status) =>
      enqueueBackgroundWrites([{ type: 'merge', path: getVideoPath(videoId), fields: { status } }]),

    publishVideo: (videoId, media) =>
      queue.enqueue({
        subjectId: videoId,
        refusalNotice: { title: "Your new intro video wasn't saved", reason: CONFLICT_REASON },
        writes: [
          { type: 'merge', path: getVideoPath(videoId), fields: { ...media, status: 'ready' } },
          buildProfileWrite(videoId),
          ...listReadyVideos()
            .filter(({ id }) => id !== videoId)
            .flatMap(buildRemovalWrites),
        ],
      }),

    // The file may exist although the upload failed, when only the response was lost.
    removeUnpublishedVideo: (id) =>
      enqueueBackgroundWrites(buildRemovalWrites({ id, mediaPublicId: buildMediaPublicId(uid, id) })),

    removePublishedVideo: () =>
      queue.enqueue({
        refusalNotice: { title: "Your intro video wasn't deleted", reason: CONFLICT_REASON },
        writes: [buildProfileWrite(null), ...listReadyVideos().flatMap(buildRemovalWrites)],
      }),
  };
}
