export {
  INTRO_VIDEO_LIMITS,
  INTRO_VIDEO_MAX_SIZE_BYTES,
  validateClipDuration,
  type ClipProblem,
  type ClipValidation,
} from './limits';
export {
  buildMediaPublicId,
  getMediaOwnerId,
  getMediaPrefix,
  mediaDeletionSchema,
  mediaPublicIdSchema,
  signMediaUrlContract,
  type MediaDeletion,
  type MediaRequest,
  type SignedRequest,
} from './media';
export { UNPUBLISHED_VIDEO_TTL_MS, VIDEO_RECORD_REUSE_MAX_AGE_MS } from './retention';
