import { z } from 'zod';
import { timestampSchema } from './timestamp';

export const NOTE_MAX_LENGTH = 5000;

/** `profiles/{uid}/drafts/{formKey}`: unvalidated form values. */
export const draftSchema = z.object({ id: z.string(), valuesJson: z.string() });
export type Draft = z.infer<typeof draftSchema>;

/** `profiles/{uid}/jobMarks/{jobId}`. `jobTitle` and `companyName` are copies that outlive the job. */
export const jobMarkSchema = z.object({
  id: z.string(),
  kind: z.enum(['saved', 'hidden']),
  jobTitle: z.string(),
  companyName: z.string(),
  updatedAt: timestampSchema,
});
export type JobMark = z.infer<typeof jobMarkSchema>;

/** `profiles/{uid}/notes/{applicationId}`. */
export const noteSchema = z.object({ id: z.string(), text: z.string(), updatedAt: timestampSchema });
export type Note = z.infer<typeof noteSchema>;

/** `profiles/{uid}/settings/notifications`. Only changed toggles are stored. */
export const notificationSettingsSchema = z.object({
  interviewReminders: z.boolean().default(true),
  applicationUpdates: z.boolean().default(true),
  slotUpdates: z.boolean().default(true),
  feedbackUpdates: z.boolean().default(true),
  showsCompanyNames: z.boolean().default(false),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/**
 * `accountDeletions/{uid}`. While it exists the rules refuse every write of that uid.
 * `expiresAt` is null until the deletion has finished; a TTL policy then removes the document.
 */
export const accountDeletionSchema = z.object({ expiresAt: timestampSchema.nullable() });
