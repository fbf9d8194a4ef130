import { EMPTY_JOB_FILTERS, filterJobs, jobFiltersSchema } from '@rolelight/domain';
import type { JobFilters, ScoredJob } from '@rolelight/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredValue } from '../core/useStoredValue';
import { useSalary } from '../salary';

/** Home and All jobs share these filters. */
export function useJobFilters(): [JobFilters, (filters: JobFilters) => Promise<void>] {
  return useStoredValue('jobFilters', jobFiltersSchema, EMPTY_JOB_FILTERS);
}

export function useFilteredJobs(scoredJobs: ScoredJob[], filters: JobFilters): ScoredJob[] {
  const { getCurrentTime } = useServices();
  const { data: salary = null } = useSalary();
  return useMemo(
    () => filterJobs(scoredJobs, filters, { now: getCurrentTime(), salary }),
    [scoredJobs, filters, getCurrentTime, salary],
  );
}
