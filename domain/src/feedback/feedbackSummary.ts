import { groupItems, normalizeName } from '../common';
import type { CriterionScore, Feedback, ScoredFeedback } from '../records';

const FOCUS_AREA_COUNT = 3;

export type Criterion = Pick<CriterionScore, 'category' | 'criterion'>;

export type CriterionSample = CriterionScore & Pick<Feedback, 'publishedAt'>;

export interface CriterionSummary extends Criterion {
  key: string;
  averageScore: number;
  /** Oldest first. */
  samples: CriterionSample[];
  firstScore: number;
  latestScore: number;
  latestNote: string | null;
}

export interface FeedbackSummary {
  interviewCount: number;
  averageRating: number;
  /** Highest average first. */
  criteria: CriterionSummary[];
  /** The three lowest averages, lowest first. */
  focusAreas: CriterionSummary[];
}

/** Interviewers spell criteria differently, so names are compared case-insensitively within a category. */
export function getCriterionKey({ category, criterion }: Criterion): string {
  return `${category}:${normalizeName(criterion)}`;
}

function calculateAverage(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function summarizeCriteria(feedbackList: readonly ScoredFeedback[]): CriterionSummary[] {
  const allSamples = feedbackList
    .flatMap(({ scores, publishedAt }) => scores.map((score) => ({ ...score, publishedAt })))
    .sort((first, second) => first.publishedAt - second.publishedAt);

  return [...groupItems(allSamples, getCriterionKey)].flatMap(([key, samples]) => {
    const firstSample = samples[0];
    const latestSample = samples.at(-1);
    if (!firstSample || !latestSample) return [];
    const notes = samples.map(({ note }) => note?.trim()).filter(Boolean);
    return {
      key,
      category: firstSample.category,
      criterion: firstSample.criterion.trim(),
      averageScore: calculateAverage(samples.map(({ score }) => score)),
      samples,
      firstScore: firstSample.score,
      latestScore: latestSample.score,
      latestNote: notes.at(-1) ?? null,
    };
  });
}

/** Among equal averages, the criterion with more samples is the more reliable result. */
function compareTiedCriteria(first: CriterionSummary, second: CriterionSummary): number {
  return second.samples.length - first.samples.length || (first.key < second.key ? -1 : 1);
}

/** Returns null when `feedbackList` is empty. */
export function summarizeFeedback(feedbackList: readonly ScoredFeedback[]): FeedbackSummary | null {
  if (feedbackList.length === 0) return null;
  const criteria = summarizeCriteria(feedbackList);
  return {
    interviewCount: new Set(feedbackList.map(({ interviewId }) => interviewId)).size,
    averageRating: calculateAverage(feedbackList.map(({ overallRating }) => overallRating)),
    criteria: [...criteria].sort(
      (first, second) => second.averageScore - first.averageScore || compareTiedCriteria(first, second),
    ),
    focusAreas: [...criteria]
      .sort((first, second) => first.averageScore - second.averageScore || compareTiedCriteria(first, second))
      .slice(0, FOCUS_AREA_COUNT),
  };
}
