import { DAY_MS, foldText, memoizeFunction } from '../common';
import type { Salary } from '../records';
import type { JobFilters } from './filterSchema';
import type { JobSummary } from './jobIndex';
import type { ScoredJob } from './ranking';

export const EMPTY_JOB_FILTERS: JobFilters = {
  workModes: [],
  city: '',
  minScore: null,
  maxAgeDays: null,
  meetsSalary: false,
  usesHeldSkills: false,
};

type SalaryExpectation = Pick<Salary, 'expectedSalary' | 'salaryCurrency'>;

export interface FilterContext {
  now: number;
  salary: SalaryExpectation | null;
}

export function countActiveFilters(filters: JobFilters): number {
  const activeFlags = [
    filters.workModes.length > 0,
    filters.city.trim() !== '',
    filters.minScore !== null,
    filters.maxAgeDays !== null,
    filters.meetsSalary,
    filters.usesHeldSkills,
  ];
  return activeFlags.filter(Boolean).length;
}

/** Currencies are never converted, so a job in another currency does not qualify. */
function meetsExpectedSalary(job: JobSummary, salary: SalaryExpectation | null): boolean {
  const highestSalary = job.salaryMax ?? job.salaryMin;
  if (highestSalary === null || salary === null || salary.expectedSalary === null) return false;
  return job.currency.toUpperCase() === salary.salaryCurrency && highestSalary >= salary.expectedSalary;
}

export function filterJobs(scoredJobs: ScoredJob[], filters: JobFilters, { now, salary }: FilterContext): ScoredJob[] {
  if (countActiveFilters(filters) === 0) return scoredJobs;

  const { workModes, minScore, maxAgeDays, meetsSalary, usesHeldSkills } = filters;
  const cityText = foldText(filters.city.trim());
  // A substring match, because one posting often names several cities.
  const isInCity = memoizeFunction((city: string) => foldText(city).includes(cityText));
  return scoredJobs.filter(
    ({ job, score }) =>
      (workModes.length === 0 || workModes.includes(job.workMode)) &&
      (minScore === null || score.totalScore >= minScore) &&
      (maxAgeDays === null || now - job.postedAt <= maxAgeDays * DAY_MS) &&
      (!usesHeldSkills || score.counts.primaryHeldCount + score.counts.secondaryHeldCount > 0) &&
      (!meetsSalary || meetsExpectedSalary(job, salary)) &&
      isInCity(job.city),
  );
}
