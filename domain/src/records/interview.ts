import { z } from 'zod';
import { timestampSchema } from './timestamp';

/** `slots/{id}`, created by the employer console. */
export const slotSchema = z.object({
  id: z.string(),
  applicationId: z.string(),
  startAt: timestampSchema,
  durationMin: z.int().positive(),
  status: z.enum(['proposed', 'accepted', 'declined', 'cancelled']),
});
export type Slot = z.infer<typeof slotSchema>;

/** `interviews/{id}`. Account deletion sets `applicationId`, `slotId` and `profileId` to null. */
export const interviewSchema = z.object({
  id: z.string(),
  applicationId: z.string().nullable(),
  slotId: z.string().nullable(),
  profileId: z.string().nullable(),
  companyId: z.string(),
  jobId: z.string(),
  roomName: z.string(),
  status: z.enum(['scheduled', 'live', 'completed', 'no_show', 'cancelled']),
  startAt: timestampSchema,
  durationMin: z.int().positive(),
  startedAt: timestampSchema.nullable().default(null),
  endedAt: timestampSchema.nullable().default(null),
});
export type Interview = z.infer<typeof interviewSchema>;

export function isInterviewPending({ status }: Pick<Interview, 'status'>): boolean {
  return status === 'scheduled' || status === 'live';
}
