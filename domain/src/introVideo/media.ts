import { z } from 'zod';
import { INTRO_VIDEO_MAX_SIZE_BYTES } from './limits';

/** The object key of a stored video. Its character set leaves no way out of the owner's prefix. */
export const mediaPublicIdSchema = z.string().regex(/^intro-videos\/[\w-]{1,128}\/[\w-]{1,128}\.mp4$/);

export function getMediaPrefix(uid: string): string {
  return `intro-videos/${uid}/`;
}

/** Deterministic, so that a retried upload addresses the same object. */
export function buildMediaPublicId(uid: string, videoId: string): string {
  return `${getMediaPrefix(uid)}${videoId}.mp4`;
}

export function getMediaOwnerId(mediaPublicId: string): string {
  const [, ownerId] = mediaPublicId.split('/');
  if (!ownerId) throw new Error(`mediaPublicId ${mediaPublicId} has no owner segment`);
  return ownerId;
}

/** `profiles/{uid}/mediaDeletions/{videoId}`: the file of a removed video, until the app has deleted it. */
export const mediaDeletionSchema = z.object({ id: z.string(), mediaPublicId: z.string() });
export type MediaDeletion = z.infer<typeof mediaDeletionSchema>;

const mediaRequestSchema = z.discriminatedUnion('operation', [
  z.object({
    operation: z.literal('upload'),
    mediaPublicId: mediaPublicIdSchema,
    sizeBytes: z.int().positive().max(INTRO_VIDEO_MAX_SIZE_BYTES),
  }),
  z.object({ operation: z.enum(['play', 'delete']), mediaPublicId: mediaPublicIdSchema }),
]);
export type MediaRequest = z.infer<typeof mediaRequestSchema>;

/** `headers` are part of the signature and must be sent unchanged. */
const signedRequestSchema = z.object({ url: z.string(), headers: z.record(z.string(), z.string()) });
export type SignedRequest = z.infer<typeof signedRequestSchema>;

export const signMediaUrlContract = {
  name: 'signMediaUrl',
  requestSchema: mediaRequestSchema,
  responseSchema: signedRequestSchema,
};
