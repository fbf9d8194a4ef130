import type { CriterionScore, CriterionSummary } from '@rolelight/domain';
import { formatCount, NO_BREAK_SPACE } from './text';

export const CATEGORY_NAMES: Record<CriterionScore['category'], string> = {
  technical: 'Technical',
  soft: 'Soft skills',
};

/** `toFixed` alone rounds 4.35 down, because its binary value is slightly lower. */
export function formatAverage(average: number): string {
  return (Math.round(average * 10) / 10).toFixed(1);
}

export function formatSampleCount({ samples }: CriterionSummary): string {
  return formatCount(samples.length, 'score').replace(' ', NO_BREAK_SPACE);
}

/** `Up from 2 to 3 · 4 scores` */
export function formatTrend(summary: CriterionSummary): string {
  const { samples, firstScore, latestScore } = summary;
  const sampleCount = formatSampleCount(summary);
  if (samples.length === 1) return `${sampleCount} so far`;
  if (firstScore === latestScore) return `No change · ${sampleCount}`;
  return `${latestScore > firstScore ? 'Up' : 'Down'} from ${firstScore} to ${latestScore} · ${sampleCount}`;
}
