import { groupItems } from '../common';
import type { Application, CriterionScore } from '../records';
import type { FeedbackEntry } from '../schedule';
import { getCriterionKey, type Criterion } from './criteria';

const FOCUS_AREA_COUNT = 3;

export interface CriterionSample extends CriterionScore {
  interviewAt: number;
  application: Application;
}

export interface CriterionSummary extends Criterion {
  key: string;
  averageScore: number;
  /** Oldest interview first. */
  samples: CriterionSample[];
  firstScore: number;
  latestScore: number;
  latestNote: string | null;
}

export interface FeedbackSummary {
  entries: FeedbackEntry[];
  interviewCount: number;
  averageRating: number;
  /** Highest average first. */
  criteria: CriterionSummary[];
  /** The three lowest averages, lowest first. */
  focusAreas: CriterionSummary[];
}

function calculateAverage(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

function summarizeCriteria(entries: FeedbackEntry[]): CriterionSummary[] {
  const allSamples = entries
    .flatMap(({ feedback, interview, application }) =>
      feedback.scores.map((score) => ({ ...score, interviewAt: interview.startAt, application })),
    )
    .sort((first, second) => first.interviewAt - second.interviewAt);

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

/** Returns null when `entries` is empty. */
export function summarizeFeedback(entries: FeedbackEntry[]): FeedbackSummary | null {
  if (entries.length === 0) return null;
  const criteria = summarizeCriteria(entries);
  return {
    entries,
    interviewCount: new Set(entries.map(({ interview }) => interview.id)).size,
    averageRating: calculateAverage(entries.map(({ feedback }) => feedback.overallRating)),
    criteria: [...criteria].sort(
      (first, second) => second.averageScore - first.averageScore || compareTiedCriteria(first, second),
    ),
    focusAreas: [...criteria]
      .sort((first, second) => first.averageScore - second.averageScore || compareTiedCriteria(first, second))
      .slice(0, FOCUS_AREA_COUNT),
  };
}
