import { buildMatchCandidate, hasPrimarySkill, isMatch, rankJobs } from '@rolelight/domain';
import type { Catalogue, MatchCandidate, ScoredJob } from '@rolelight/domain';
import { useMemo } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useProfile } from '../profile';
import { useCatalogue } from './catalogue';
import { useJobMarkKinds } from './jobMarks';

const BLANK_CANDIDATE: MatchCandidate = { skillNames: [], totalExperienceMonths: 0 };

/** Has no skills and no experience until a profile exists. */
export function useMatchCandidate(): MatchCandidate {
  const { getCurrentTime } = useServices();
  const { data: profile } = useProfile();
  return useMemo(
    () => (profile ? buildMatchCandidate(profile, getCurrentTime()) : BLANK_CANDIDATE),
    [profile, getCurrentTime],
  );
}

export function useHasPrimarySkill(): boolean {
  const { data: profile } = useProfile();
  return profile ? hasPrimarySkill(profile) : false;
}

/** The jobs of `catalogue` that the candidate has not hidden, the best match first. */
export function useRankedJobs(catalogue: Catalogue | undefined): ScoredJob[] {
  const candidate = useMatchCandidate();
  const markKindsByJobId = useJobMarkKinds();
  const rankedJobs = useMemo(() => (catalogue ? rankJobs(catalogue, candidate) : []), [catalogue, candidate]);
  return useMemo(
    () => rankedJobs.filter(({ job }) => markKindsByJobId.get(job.id) !== 'hidden'),
    [rankedJobs, markKindsByJobId],
  );
}

/** The jobs that Home lists, before search and filters. */
export function useMatchedJobs(catalogue: Catalogue | undefined): ScoredJob[] {
  const rankedJobs = useRankedJobs(catalogue);
  const canMatch = useHasPrimarySkill();
  return useMemo(() => (canMatch ? rankedJobs.filter(isMatch) : []), [rankedJobs, canMatch]);
}

/** Undefined until the catalogue has loaded. */
export function useMatchCount(): number | undefined {
  const { data: catalogue } = useCatalogue();
  const matchedJobs = useMatchedJobs(catalogue);
  return catalogue && matchedJobs.length;
}
