import type { Job } from '../records';
import { getNameKeys } from './nameKeys';

export const MAX_POINTS = { primary: 60, secondary: 25, experience: 15 } as const;

/** The lowest score of a job that Home lists. */
export const MIN_MATCH_SCORE = 30;
export const GOOD_MATCH_SCORE = 70;

export interface MatchCandidate {
  skillNames: string[];
  totalExperienceMonths: number;
}

export type JobRequirements = Pick<Job, 'primarySkills' | 'secondarySkills' | 'minExpMonths' | 'maxExpMonths'>;

/** `JobRequirements` with both skill lists passed through `getNameKeys`. */
export interface KeyedRequirements extends Pick<Job, 'minExpMonths' | 'maxExpMonths'> {
  primarySkillKeys: string[];
  secondarySkillKeys: string[];
}

/** The inputs of the score formula. */
export interface MatchCounts {
  primaryHeldCount: number;
  primaryCount: number;
  secondaryHeldCount: number;
  secondaryCount: number;
  isExperienceInRange: boolean;
}

export interface MatchScore {
  totalScore: number;
  primaryPoints: number;
  secondaryPoints: number;
  experiencePoints: number;
  counts: MatchCounts;
}

// Larger than the floating-point error of the sum and smaller than the gap between two possible sums.
const ROUNDING_EPSILON = 1e-9;

function applyScoreFormula(counts: MatchCounts): MatchScore {
  const { primaryHeldCount, primaryCount, secondaryHeldCount, secondaryCount } = counts;
  const primaryPoints = MAX_POINTS.primary * (primaryCount === 0 ? 0 : primaryHeldCount / primaryCount);
  const secondaryPoints = MAX_POINTS.secondary * (secondaryCount === 0 ? 1 : secondaryHeldCount / secondaryCount);
  const experiencePoints = counts.isExperienceInRange ? MAX_POINTS.experience : 0;
  const totalScore = Math.round(primaryPoints + secondaryPoints + experiencePoints + ROUNDING_EPSILON);
  return { totalScore, primaryPoints, secondaryPoints, experiencePoints, counts };
}

/** Prepares `candidate` once for scoring any number of jobs. */
export function createJobScorer(candidate: MatchCandidate): (job: KeyedRequirements) => MatchScore {
  const heldKeys = new Set(getNameKeys(candidate.skillNames));
  const months = candidate.totalExperienceMonths;
  const incrementIfHeld = (count: number, skillKey: string): number => (heldKeys.has(skillKey) ? count + 1 : count);
  return (job) =>
    applyScoreFormula({
      primaryHeldCount: job.primarySkillKeys.reduce(incrementIfHeld, 0),
      primaryCount: job.primarySkillKeys.length,
      secondaryHeldCount: job.secondarySkillKeys.reduce(incrementIfHeld, 0),
      secondaryCount: job.secondarySkillKeys.length,
      isExperienceInRange: months >= job.minExpMonths && months <= job.maxExpMonths,
    });
}

export function calculateMatchScore(candidate: MatchCandidate, job: JobRequirements): MatchScore {
  const scoreJob = createJobScorer(candidate);
  return scoreJob({
    ...job,
    primarySkillKeys: getNameKeys(job.primarySkills),
    secondarySkillKeys: getNameKeys(job.secondarySkills),
  });
}

function calculateIncreasedScore({ counts }: MatchScore, isPrimary: boolean, isSecondary: boolean): number {
  return applyScoreFormula({
    ...counts,
    primaryHeldCount: counts.primaryHeldCount + Number(isPrimary),
    secondaryHeldCount: counts.secondaryHeldCount + Number(isSecondary),
  }).totalScore;
}

/** Returns the total that `score` would reach if the candidate also held `missingSkillKey`. */
export function calculateScoreWithSkill(job: KeyedRequirements, score: MatchScore, missingSkillKey: string): number {
  const isPrimary = job.primarySkillKeys.includes(missingSkillKey);
  const isSecondary = job.secondarySkillKeys.includes(missingSkillKey);
  return calculateIncreasedScore(score, isPrimary, isSecondary);
}

/** Returns an upper bound of `calculateScoreWithSkill` over all missing skills. */
export function calculateMaxScoreWithSkill(score: MatchScore): number {
  return calculateIncreasedScore(score, true, true);
}
