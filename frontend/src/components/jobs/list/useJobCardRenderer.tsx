import { useNavigation } from '@react-navigation/native';
import type { ScoredJob } from '@rolelight/domain';
import { useCallback, useMemo } from 'react';
import type { ReactElement } from 'react';
import { useApplications } from '../../../data/applications';
import { useJobMarkKinds } from '../../../data/jobs/jobMarks';
import { useIsNewJob } from '../../../data/jobs/lastVisit';
import { useMatchCandidate } from '../../../data/jobs/matches';
import { JobCard } from './JobCard';

/** Reads the candidate's data once for a whole list, so that a change re-renders only the cards it affects. */
export function useJobCardRenderer(): (scoredJob: ScoredJob, highlight?: string) => ReactElement {
  const navigation = useNavigation();
  const candidate = useMatchCandidate();
  const markKindsByJobId = useJobMarkKinds();
  const isNewJob = useIsNewJob();
  const { data: applications } = useApplications();
  const statusesByJobId = useMemo(
    () => new Map(applications?.map(({ jobId, status }) => [jobId, status])),
    [applications],
  );
  const openJob = useCallback((jobId: string) => navigation.navigate('JobDetail', { jobId }), [navigation]);

  return useCallback(
    ({ job, score }, highlight) => (
      <JobCard
        job={job}
        score={score}
        candidate={candidate}
        isNew={isNewJob(job)}
        isSaved={markKindsByJobId.get(job.id) === 'saved'}
        applicationStatus={statusesByJobId.get(job.id)}
        highlight={highlight}
        onOpen={openJob}
      />
    ),
    [candidate, isNewJob, markKindsByJobId, statusesByJobId, openJob],
  );
}
