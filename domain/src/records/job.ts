import { z } from 'zod';
import { timestampSchema } from './timestamp';

export const workModeSchema = z.enum(['onsite', 'remote', 'hybrid']);
export type WorkMode = z.infer<typeof workModeSchema>;

/** `companies/{id}`, written by the employer console. */
export const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  logoUrl: z.string().nullable().default(null),
});
export type Company = z.infer<typeof companySchema>;

/** `jobs/{id}`, written by the employer console. */
export const jobSchema = z.object({
  id: z.string(),
  companyId: z.string(),
  title: z.string(),
  description: z.string(),
  city: z.string(),
  workMode: workModeSchema,
  minExpMonths: z.int(),
  maxExpMonths: z.int(),
  salaryMin: z.number().nullable().default(null),
  salaryMax: z.number().nullable().default(null),
  currency: z.string(),
  primarySkills: z.array(z.string()),
  secondarySkills: z.array(z.string()),
  status: z.enum(['open', 'closed']),
  postedAt: timestampSchema,
});
export type Job = z.infer<typeof jobSchema>;
