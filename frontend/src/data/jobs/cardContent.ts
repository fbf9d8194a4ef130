import type { ApplicationStatus, MatchCandidate, ScoredJob } from '@rolelight/domain';
import { useCallback, useMemo } from 'react';
import { useApplications } from '../applications';
import { useJobMarkKinds } from './jobMarks';
import { useIsNewJob } from './lastVisit';
import { useMatchCandidate } from './matches';

export interface JobCardContent extends ScoredJob {
  candidate: MatchCandidate;
  isNew: boolean;
  isSaved: boolean;
  applicationStatus?: ApplicationStatus;
}

/** Returns the function that adds the candidate's own data to a job. */
export function useBuildCardContent(): (scoredJob: ScoredJob) => JobCardContent {
  const candidate = useMatchCandidate();
  const markKindsByJobId = useJobMarkKinds();
  const isNewJob = useIsNewJob();
  const { data: applications } = useApplications();
  const statusesByJobId = useMemo(
    () => new Map(applications?.map(({ jobId, status }) => [jobId, status])),
    [applications],
  );

  return useCallback(
    ({ job, score }) => ({
      job,
      score,
      candidate,
      isNew: isNewJob(job),
      isSaved: markKindsByJobId.get(job.id) === 'saved',
      applicationStatus: statusesByJobId.get(job.id),
    }),
    [candidate, isNewJob, markKindsByJobId, statusesByJobId],
  );
}
