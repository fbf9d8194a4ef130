import { normalizeName } from '../common';
import type { Job } from '../records';

export const MAX_POINTS = { primary: 60, secondary: 25, experience: 15 } as const;

export interface MatchCandidate {
  skillNames: string[];
  totalExperienceMonths: number;
}

export type JobRequirements = Pick<Job, 'primarySkills' | 'secondarySkills' | 'minExpMonths' | 'maxExpMonths'>;

export interface MatchScore {
  totalScore: number;
  primaryPoints: number;
  secondaryPoints: number;
  experiencePoints: number;
}

// Larger than the floating-point error of the sum and smaller than the gap between two possible sums.
const ROUNDING_EPSILON = 1e-9;

/** Returns null when `jobSkillNames` has no non-blank name. */
function calculateHeldFraction(heldNames: Set<string>, jobSkillNames: string[]): number | null {
  const names = [...new Set(jobSkillNames.map(normalizeName))].filter((name) => name !== '');
  return names.length === 0 ? null : names.filter((name) => heldNames.has(name)).length / names.length;
}

export function calculateMatchScore(candidate: MatchCandidate, job: JobRequirements): MatchScore {
  const heldNames = new Set(candidate.skillNames.map(normalizeName));
  const months = candidate.totalExperienceMonths;
  const primaryPoints = MAX_POINTS.primary * (calculateHeldFraction(heldNames, job.primarySkills) ?? 0);
  const secondaryPoints = MAX_POINTS.secondary * (calculateHeldFraction(heldNames, job.secondarySkills) ?? 1);
  const experiencePoints = months >= job.minExpMonths && months <= job.maxExpMonths ? MAX_POINTS.experience : 0;
  const totalScore = Math.round(primaryPoints + secondaryPoints + experiencePoints + ROUNDING_EPSILON);
  return { totalScore, primaryPoints, secondaryPoints, experiencePoints };
}
