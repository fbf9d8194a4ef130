import { findSkillInsights, groupLiftedJobs, normalizeName } from '@rolelight/domain';
import type { LiftedJob, SkillInsight } from '@rolelight/domain';
import { useMemo } from 'react';
import { useCatalogue } from './catalogue';
import { useMatchCandidate, useRankedJobs } from './matches';

export function useSkillInsights(): SkillInsight[] {
  const { data: catalogue } = useCatalogue();
  const rankedJobs = useRankedJobs(catalogue);
  const candidate = useMatchCandidate();
  return useMemo(
    () => (catalogue ? findSkillInsights(catalogue, rankedJobs, candidate) : []),
    [catalogue, rankedJobs, candidate],
  );
}

export function useLiftedJobs(skillName: string): LiftedJob[] {
  const rankedJobs = useRankedJobs(useCatalogue().data);
  const candidate = useMatchCandidate();
  return useMemo(
    () => groupLiftedJobs(rankedJobs, candidate).get(normalizeName(skillName)) ?? [],
    [rankedJobs, candidate, skillName],
  );
}
