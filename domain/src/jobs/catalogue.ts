import { memoizeFunction, normalizeName } from '../common';
import type { Company } from '../records';
import type { JobSummary } from './jobIndex';
import type { KeyedRequirements } from './matchScore';
import { getNameKeys } from './nameKeys';

export interface CatalogueJob extends JobSummary, KeyedRequirements {
  company: Company;
}

/** Every open job, prepared for ranking. It is immutable, so derived data can be cached by its identity. */
export interface Catalogue {
  /** Newest first, then by id. */
  jobs: CatalogueJob[];
  companiesById: ReadonlyMap<string, Company>;
}

// A job can reach the index before its company does.
const UNKNOWN_COMPANY_NAME = 'Unnamed company';

export function buildCatalogueJob(
  job: JobSummary,
  company: Company | undefined,
  getSkillKey = normalizeName,
): CatalogueJob {
  return {
    company: company ?? { id: job.companyId, name: UNKNOWN_COMPANY_NAME, logoUrl: null },
    primarySkillKeys: getNameKeys(job.primarySkills, getSkillKey),
    secondarySkillKeys: getNameKeys(job.secondarySkills, getSkillKey),
    ...job,
  };
}

function compareByRecency(first: JobSummary, second: JobSummary): number {
  return second.postedAt - first.postedAt || (first.id < second.id ? -1 : 1);
}

export function buildCatalogue(jobs: readonly JobSummary[], companies: readonly Company[]): Catalogue {
  const companiesById = new Map(companies.map((company) => [company.id, company]));
  // Jobs then share one string per skill key, which saves memory and hashing.
  const getSkillKey = memoizeFunction(normalizeName);
  const catalogueJobs = [...jobs]
    .sort(compareByRecency)
    .map((job) => buildCatalogueJob(job, companiesById.get(job.companyId), getSkillKey));
  return { jobs: catalogueJobs, companiesById };
}

export const getJobsById = memoizeFunction(
  (catalogue: Catalogue): ReadonlyMap<string, CatalogueJob> => new Map(catalogue.jobs.map((job) => [job.id, job])),
  new WeakMap(),
);
