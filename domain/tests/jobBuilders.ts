import { buildCatalogue, rankJobs } from '../src';
import type { Catalogue, JobSummary, MatchCandidate, ScoredJob } from '../src';

export function buildJob(fields: Partial<JobSummary> = {}): JobSummary {
  return {
    id: 'job-1',
    companyId: 'company-1',
    title: 'Engineer',
    city: 'Berlin',
    workMode: 'onsite',
    minExpMonths: 12,
    maxExpMonths: 36,
    salaryMin: null,
    salaryMax: null,
    currency: 'EUR',
    primarySkills: [],
    secondarySkills: [],
    postedAt: 0,
    ...fields,
  };
}

/** The default experience is inside the range of `buildJob`. */
export function buildCandidate(skillNames: string[] = [], totalExperienceMonths = 24): MatchCandidate {
  return { skillNames, totalExperienceMonths };
}

export function buildTestCatalogue(jobs: Partial<JobSummary>[]): Catalogue {
  return buildCatalogue(
    jobs.map((fields, index) => buildJob({ id: `job-${index}`, ...fields })),
    [{ id: 'company-1', name: 'Kestrel Pay', logoUrl: null }],
  );
}

export function rankTestJobs(jobs: Partial<JobSummary>[], skillNames: string[] = []): ScoredJob[] {
  return rankJobs(buildTestCatalogue(jobs), buildCandidate(skillNames));
}

export function getJobIds(scoredJobs: readonly ScoredJob[]): string[] {
  return scoredJobs.map(({ job }) => job.id);
}
