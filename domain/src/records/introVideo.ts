import { z } from 'zod';
import { timestampSchema } from './timestamp';

/** `introVideos/{id}`. `mediaPublicId` and `url` may be empty until the status is `ready`. */
export const introVideoSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  mediaPublicId: z.string(),
  url: z.string(),
  durationSec: z.int(),
  status: z.enum(['uploading', 'processing', 'ready', 'failed']),
  createdAt: timestampSchema,
});
export type IntroVideo = z.infer<typeof introVideoSchema>;
