import { z } from 'zod';
import { MEDIA_STORE_FAILURES } from '../../services/introVideo/mediaStore';

const uploadFailureSchema = z.enum([
  ...MEDIA_STORE_FAILURES,
  'stalled',
  'interrupted',
  'compression-failed',
  'too-large',
  'file-missing',
  'unknown',
]);
export type UploadFailure = z.infer<typeof uploadFailureSchema>;

const clipSchema = z.object({
  /** Names the directory of the clip's files. */
  clipId: z.string(),
  originalFileName: z.string(),
  /** The id of the `introVideos` record, which exists from the first upload attempt on. */
  videoId: z.string(),
  /** Device time of the attempt that created the record. Without it the record counts as old. */
  recordCreatedAt: z.number().optional(),
  durationSec: z.int(),
});

/** A clip on this device that is not the profile's video yet. */
export const videoDraftSchema = z.discriminatedUnion('status', [
  clipSchema.extend({ status: z.enum(['preview', 'processing', 'uploading']) }),
  clipSchema.extend({ status: z.literal('failed'), failure: uploadFailureSchema }),
]);
export type VideoDraft = z.infer<typeof videoDraftSchema>;

export class UploadError extends Error {
  readonly failure: UploadFailure;

  constructor(failure: UploadFailure, cause?: unknown) {
    super(`video upload ended with failure ${failure}`, { cause });
    this.failure = failure;
  }
}

export function isUploadRunning({ status }: VideoDraft): boolean {
  return status === 'processing' || status === 'uploading';
}

/** The other failures repeat for the same clip. */
export function canRetryUpload(failure: UploadFailure): boolean {
  return failure !== 'too-large' && failure !== 'file-missing';
}
