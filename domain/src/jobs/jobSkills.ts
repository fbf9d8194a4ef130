import { normalizeName } from '../common';
import type { CatalogueJob } from './catalogue';
import { isLearnableSkill } from './learnableSkills';
import { calculateMatchScore, calculateScoreWithSkill, type MatchCandidate } from './matchScore';
import { getNameKeys } from './nameKeys';

export interface SkillPartition {
  heldNames: string[];
  missingNames: string[];
}

/** Splits one skill list of a job, keeping the job's order and its first spelling of each skill. */
export function partitionSkills(jobSkillNames: readonly string[], candidate: MatchCandidate): SkillPartition {
  const heldKeys = getNameKeys(candidate.skillNames);
  const jobKeys = jobSkillNames.map(normalizeName);
  const uniqueNames = jobSkillNames
    .map((name) => name.trim())
    .filter((name, index) => name !== '' && jobKeys.indexOf(normalizeName(name)) === index);
  const isHeld = (name: string): boolean => heldKeys.includes(normalizeName(name));
  return { heldNames: uniqueNames.filter(isHeld), missingNames: uniqueNames.filter((name) => !isHeld(name)) };
}

export interface SkillGain {
  skillName: string;
  totalScore: number;
}

/** Returns the missing skill of `job` that raises its score most, and that score. Learnable skills come first. */
export function findBestSkillGain(job: CatalogueJob, candidate: MatchCandidate): SkillGain | null {
  const score = calculateMatchScore(candidate, job);
  const { missingNames } = partitionSkills([...job.primarySkills, ...job.secondarySkills], candidate);
  const gains = missingNames.map((skillName) => ({
    skillName,
    totalScore: calculateScoreWithSkill(job, score, normalizeName(skillName)),
  }));
  gains.sort((first, second) => second.totalScore - first.totalScore);
  return gains.find(({ skillName }) => isLearnableSkill(normalizeName(skillName))) ?? gains[0] ?? null;
}
