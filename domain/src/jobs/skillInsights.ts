import { groupItems } from '../common';
import type { Catalogue } from './catalogue';
import { isLearnableSkill } from './learnableSkills';
import {
  calculateMaxScoreWithSkill,
  calculateScoreWithSkill,
  GOOD_MATCH_SCORE,
  type KeyedRequirements,
  type MatchCandidate,
} from './matchScore';
import { getNameKeys } from './nameKeys';
import type { ScoredJob } from './ranking';
import { getSkillVocabulary } from './skillVocabulary';

const MAX_INSIGHT_COUNT = 5;

/** A job below `GOOD_MATCH_SCORE` that reaches it with the skill `skillKey`. */
export interface LiftedJob extends ScoredJob {
  skillKey: string;
  scoreWithSkill: number;
}

export interface SkillInsight {
  skillName: string;
  /** The number of open jobs that list the skill. */
  openJobCount: number;
  liftedJobs: LiftedJob[];
}

/** A skill in both lists of `job` is returned once. */
function listMissingSkillKeys(job: KeyedRequirements, heldKeys: ReadonlySet<string>): string[] {
  return job.primarySkillKeys
    .concat(job.secondarySkillKeys)
    .filter((key, index, keys) => !heldKeys.has(key) && keys.indexOf(key) === index);
}

/** Returns the lifted jobs of every missing skill by its key, in the order of `scoredJobs`. */
export function groupLiftedJobs(scoredJobs: readonly ScoredJob[], candidate: MatchCandidate): Map<string, LiftedJob[]> {
  const heldKeys = new Set(getNameKeys(candidate.skillNames));
  const liftedJobs: LiftedJob[] = [];
  for (const { job, score } of scoredJobs) {
    if (score.totalScore >= GOOD_MATCH_SCORE || calculateMaxScoreWithSkill(score) < GOOD_MATCH_SCORE) continue;
    for (const skillKey of listMissingSkillKeys(job, heldKeys)) {
      const scoreWithSkill = calculateScoreWithSkill(job, score, skillKey);
      if (scoreWithSkill >= GOOD_MATCH_SCORE) liftedJobs.push({ job, score, skillKey, scoreWithSkill });
    }
  }
  return groupItems(liftedJobs, ({ skillKey }) => skillKey);
}

function countHeldSkills({ liftedJobs }: SkillInsight): number {
  return liftedJobs.reduce((heldCount, { score }) => heldCount + score.counts.primaryHeldCount, 0);
}

/** Returns the missing skills that lift the most jobs. A tie goes to the one whose jobs use more held skills. */
export function findSkillInsights(
  catalogue: Catalogue,
  scoredJobs: readonly ScoredJob[],
  candidate: MatchCandidate,
): SkillInsight[] {
  const liftedJobsBySkillKey = groupLiftedJobs(scoredJobs, candidate);
  return getSkillVocabulary(catalogue)
    .flatMap(({ key, name, jobCount }) => {
      const liftedJobs = liftedJobsBySkillKey.get(key);
      return liftedJobs && isLearnableSkill(key) ? { skillName: name, openJobCount: jobCount, liftedJobs } : [];
    })
    .sort(
      (first, second) =>
        second.liftedJobs.length - first.liftedJobs.length || countHeldSkills(second) - countHeldSkills(first),
    )
    .slice(0, MAX_INSIGHT_COUNT);
}
