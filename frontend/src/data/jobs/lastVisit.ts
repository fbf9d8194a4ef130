import { MINUTE_MS } from '@rolelight/domain';
import type { JobSummary } from '@rolelight/domain';
import { useCallback, useEffect, useEffectEvent, useRef } from 'react';
import { z } from 'zod';
import { useServices } from '../../contexts/ServicesContext';
import { useStoredValue } from '../core/useStoredValue';
import { useCatalogue } from './catalogue';

/** A visit starts at launch, and at a refresh that follows the previous one by more than this. */
const VISIT_TIMEOUT_MS = 30 * MINUTE_MS;

// The newest `postedAt` that each visit had. With clock times, an offline visit would count unloaded jobs as seen.
type Visits = { previousPostedAt: number; currentPostedAt: number } | null;

// The stored value is read at launch, when the visit that it describes has become the previous one.
const visitsSchema: z.ZodType<Visits> = z
  .object({ currentPostedAt: z.number() })
  .transform(({ currentPostedAt }) => ({ previousPostedAt: currentPostedAt, currentPostedAt }));

function useVisits(): [Visits, (visits: Visits) => Promise<void>] {
  return useStoredValue('jobVisits', visitsSchema, null);
}

/** No job that was open at the start of the first visit is new. */
export function useIsNewJob(): (job: JobSummary) => boolean {
  const [visits] = useVisits();
  const previousPostedAt = visits?.previousPostedAt ?? Infinity;
  return useCallback((job) => job.postedAt > previousPostedAt, [previousPostedAt]);
}

/** Mount once, in a screen that stays mounted. */
export function useRecordVisit(): void {
  const { getCurrentTime } = useServices();
  const { data: catalogue, dataUpdatedAt } = useCatalogue();
  const [visits, setVisits] = useVisits();
  const lastRefreshTimeRef = useRef(-Infinity);

  const recordRefresh = useEffectEvent((jobs: readonly JobSummary[]) => {
    const now = getCurrentTime();
    const isNewVisit = now - lastRefreshTimeRef.current > VISIT_TIMEOUT_MS;
    lastRefreshTimeRef.current = now;
    // A future `postedAt` would keep every job before that date from being new.
    const currentPostedAt = jobs.find((job) => job.postedAt <= now)?.postedAt ?? now;
    const previousPostedAt = isNewVisit ? visits?.currentPostedAt : visits?.previousPostedAt;
    void setVisits({ previousPostedAt: previousPostedAt ?? currentPostedAt, currentPostedAt });
  });

  useEffect(() => {
    if (catalogue) recordRefresh(catalogue.jobs);
  }, [catalogue, dataUpdatedAt]);
}
