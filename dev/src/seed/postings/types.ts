import type { Job } from '@rolelight/domain';
import type { SEED_COMPANIES } from '../companies';

type Range = [minimum: number, maximum: number];

/** The part of a seed job that does not come from its company. */
export interface Posting extends Pick<Job, 'title' | 'workMode' | 'primarySkills' | 'secondarySkills'> {
  companyId: keyof typeof SEED_COMPANIES;
  experienceYears: Range;
  salaryRange: Range | null;
  summary: string;
  tasks: string[];
}
