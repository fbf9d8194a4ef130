import { z } from 'zod';
import { timestampSchema } from './timestamp';

export const applicationStatusSchema = z.enum([
  'interested',
  'shortlisted',
  'interview_scheduled',
  'interviewed',
  'offered',
  'rejected',
  'withdrawn',
]);
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;

/** `applications/{uid}_{jobId}`. `jobTitle` and `companyName` are copies that outlive the job. */
export const applicationSchema = z.object({
  id: z.string(),
  jobId: z.string(),
  profileId: z.string(),
  companyId: z.string(),
  jobTitle: z.string(),
  companyName: z.string(),
  status: applicationStatusSchema,
  /** Created as 0 by the app; the `scoreApplication` function then writes the score. */
  matchScore: z.int(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Application = z.infer<typeof applicationSchema>;

/** The id is deterministic so that the rules can block a second application to one job. */
export function buildApplicationId(uid: string, jobId: string): string {
  return `${uid}_${jobId}`;
}

/** An active application gives its company read access to the profile, salary and intro video. */
export function isApplicationActive({ status }: Pick<Application, 'status'>): boolean {
  return status !== 'withdrawn' && status !== 'rejected';
}
