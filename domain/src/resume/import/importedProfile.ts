import { z } from 'zod';
import type { Basics, EducationFields, ExperienceFields, SkillKind, SkillLevel } from '../../profile';
import { PROFILE_LIMITS, workModeSchema } from '../../records';

/** A field is null when the file does not state it. */
export interface ImportedSkill {
  name: string;
  kind: SkillKind | null;
  level: SkillLevel | null;
  years: number | null;
}

/** The profile fields for which JSON Resume has no key. Only Rolelight's own export holds them. */
export const importedPreferencesSchema = z.object({
  noticePeriodDays: z.int().min(0).max(PROFILE_LIMITS.noticePeriodMaxDays),
  preferredWorkModes: z.array(workModeSchema).max(workModeSchema.options.length),
  experienceMonthsOverride: z.int().min(0).max(PROFILE_LIMITS.totalExperienceMaxMonths).nullable(),
  hasNoExperience: z.boolean(),
});
export type ImportedPreferences = z.infer<typeof importedPreferencesSchema>;

/** Tells the candidate, in their words, why a part of the file is not imported as it stands. */
export interface ImportNotice {
  outcome: 'skipped' | 'shortened' | 'adjusted';
  subject: string;
  reason: string;
}

/** Valid profile content. A basic field is empty when the file does not state it. */
export interface ImportedProfile extends Basics {
  skills: ImportedSkill[];
  experience: ExperienceFields[];
  education: EducationFields[];
  preferences: ImportedPreferences | null;
  notices: ImportNotice[];
}

/** A file or row that cannot be imported. `message` is shown to the candidate. */
export class ImportError extends Error {}

export const ACCEPTED_FILES_MESSAGE = 'Choose a LinkedIn data export (the ZIP or its CSV files) or a JSON Resume file.';

/** Converts an ImportError to a notice and rethrows any other `error`. */
export function buildSkipNotice(subject: string, error: unknown): ImportNotice {
  if (!(error instanceof ImportError)) throw error;
  return { outcome: 'skipped', subject, reason: error.message };
}
