import { z } from 'zod';
import { workModeSchema } from '../records';

export const jobFiltersSchema = z.object({
  /** Empty means any work mode. */
  workModes: z.array(workModeSchema),
  city: z.string(),
  minScore: z.number().nullable(),
  maxAgeDays: z.number().nullable(),
  meetsSalary: z.boolean(),
  usesHeldSkills: z.boolean(),
});
export type JobFilters = z.infer<typeof jobFiltersSchema>;
