import { groupItems } from '../common';
import type { Catalogue, CatalogueJob } from './catalogue';
import { createJobScorer, MIN_MATCH_SCORE, type MatchCandidate, type MatchScore } from './matchScore';

export interface ScoredJob {
  job: CatalogueJob;
  score: MatchScore;
}

// Exceeds any primaryHeldCount, so that the count decides only between equal scores.
const TOTAL_SCORE_WEIGHT = 1000;

function getSortKey({ score }: ScoredJob): number {
  return score.totalScore * TOTAL_SCORE_WEIGHT + score.counts.primaryHeldCount;
}

/**
 * Orders every job by score, primary skills held, recency and id.
 * The catalogue already has the last two orders, so a bucket sort finishes in linear time.
 */
export function rankJobs(catalogue: Catalogue, candidate: MatchCandidate): ScoredJob[] {
  const scoreJob = createJobScorer(candidate);
  const scoredJobs = catalogue.jobs.map((job) => ({ job, score: scoreJob(job) }));
  return [...groupItems(scoredJobs, getSortKey)]
    .sort(([firstKey], [secondKey]) => secondKey - firstKey)
    .flatMap(([, bucket]) => bucket);
}

export function isMatch({ score }: ScoredJob): boolean {
  return score.totalScore >= MIN_MATCH_SCORE;
}
