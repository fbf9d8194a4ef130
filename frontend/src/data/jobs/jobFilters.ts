import { EMPTY_JOB_FILTERS, filterJobs, jobFiltersSchema, searchJobs } from '@rolelight/domain';
import type { JobFilters, ScoredJob } from '@rolelight/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredValue } from '../core/useStoredValue';
import { useSalary } from '../salary';
import { useCatalogue } from './catalogue';

/** Home and All jobs share these filters. */
export function useJobFilters(): [JobFilters, (filters: JobFilters) => Promise<void>] {
  return useStoredValue('jobFilters', jobFiltersSchema, EMPTY_JOB_FILTERS);
}

export function useFilteredJobs(scoredJobs: ScoredJob[], filters: JobFilters, searchText: string): ScoredJob[] {
  const { getCurrentTime } = useServices();
  const { data: catalogue } = useCatalogue();
  const { data: salary = null } = useSalary();
  const filteredJobs = useMemo(
    () => filterJobs(scoredJobs, filters, { now: getCurrentTime(), salary }),
    [scoredJobs, filters, getCurrentTime, salary],
  );
  return useMemo(
    () => (catalogue ? searchJobs(catalogue, filteredJobs, searchText) : []),
    [catalogue, filteredJobs, searchText],
  );
}
