import { useNavigation } from '@react-navigation/native';
import type { CatalogueJob, ScoredJob } from '@rolelight/domain';
import { useCallback } from 'react';
import type { ReactElement } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { useBuildCardContent } from '../../../data/jobs/cardContent';
import { getMarkTarget, useToggleJobMark } from '../useToggleJobMark';
import { JobCard } from './JobCard';

/** Reads the candidate's data once for a whole list, so that a change re-renders only the cards it affects. */
export function useJobCardRenderer(): (scoredJob: ScoredJob, highlight?: string) => ReactElement {
  const navigation = useNavigation();
  const { getCurrentTime } = useServices();
  const buildCardContent = useBuildCardContent();
  const toggleJobMark = useToggleJobMark();
  const openJob = useCallback((jobId: string) => navigation.navigate('JobDetail', { jobId }), [navigation]);
  const toggleSaved = useCallback(
    (job: CatalogueJob, isSaved: boolean) => toggleJobMark(getMarkTarget(job), 'saved', isSaved ? 'saved' : undefined),
    [toggleJobMark],
  );

  return useCallback(
    (scoredJob, highlight) => (
      <JobCard
        {...buildCardContent(scoredJob)}
        highlight={highlight}
        getCurrentTime={getCurrentTime}
        onOpen={openJob}
        onToggleSaved={toggleSaved}
      />
    ),
    [buildCardContent, getCurrentTime, openJob, toggleSaved],
  );
}
