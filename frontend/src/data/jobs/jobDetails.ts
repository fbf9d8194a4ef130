import { buildCatalogueJob, getJobsById, jobSchema } from '@rolelight/domain';
import type { Catalogue, CatalogueJob, Job } from '@rolelight/domain';
import { useEffect, useMemo } from 'react';
import { useAccount } from '../../contexts/AccountContext';
import { defineDocumentResource } from '../core/resource';
import { useResource } from '../core/useResource';
import { useCatalogue } from './catalogue';
import { getJobResourceKey, recordOpenedJob } from './recentJobs';

export interface JobDetails extends CatalogueJob, Pick<Job, 'status'> {
  /** Null while only the job's index entry is available. */
  description: string | null;
}

export interface JobQuery {
  /** Null when the company has deleted the job. */
  data: JobDetails | null | undefined;
  isError: boolean;
  error: Error | null;
  refetch: () => unknown;
}

function buildJobDetails(jobId: string, job: Job | null | undefined, catalogue?: Catalogue): JobQuery['data'] {
  if (job === null) return null;
  if (job) return { ...job, ...buildCatalogueJob(job, catalogue?.companiesById.get(job.companyId)) };
  const catalogueJob = catalogue && getJobsById(catalogue).get(jobId);
  return catalogueJob && { ...catalogueJob, status: 'open', description: null };
}

function agreesWithCatalogue(catalogue: Catalogue, jobId: string, job: Job | null): boolean {
  const isListed = getJobsById(catalogue).has(jobId);
  return job?.status === 'open' ? isListed && catalogue.companiesById.has(job.companyId) : !isListed;
}

/** One job, open or closed, followed live. Its index entry stands in until the document has loaded. */
export function useJob(jobId: string): JobQuery {
  const { storage } = useAccount();
  const { data: catalogue, isPending: isCataloguePending, refetch: refetchCatalogue } = useCatalogue();
  const resource = useMemo(
    () => defineDocumentResource({ key: getJobResourceKey(jobId), schema: jobSchema, getPath: () => `jobs/${jobId}` }),
    [jobId],
  );
  const { data: job, isError, error, refetch } = useResource(resource);

  useEffect(() => {
    void recordOpenedJob(storage, jobId);
  }, [storage, jobId]);

  const isCatalogueOutdated = catalogue && job !== undefined && !agreesWithCatalogue(catalogue, jobId, job);
  useEffect(() => {
    if (isCatalogueOutdated) void refetchCatalogue();
  }, [isCatalogueOutdated, refetchCatalogue]);

  const data = useMemo(() => buildJobDetails(jobId, job, catalogue), [jobId, job, catalogue]);
  // The company's name comes from the catalogue.
  return { data: isCataloguePending ? undefined : data, isError: isError && !isCataloguePending, error, refetch };
}
