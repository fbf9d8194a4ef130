import { GOOD_MATCH_SCORE } from '@rolelight/domain';
import type { ReactElement } from 'react';
import type { Tone } from '../../theme';
import { ScoreRing } from '../ui/ScoreRing';

interface MatchLevel {
  label: string;
  tone: Tone;
}

export const MATCH_LEVELS: readonly (MatchLevel & { minScore: number })[] = [
  { minScore: 85, label: 'Strong match', tone: 'success' },
  { minScore: GOOD_MATCH_SCORE, label: 'Good match', tone: 'accent' },
  { minScore: 50, label: 'Partial match', tone: 'accent' },
];

export function getMatchLevel(totalScore: number): MatchLevel {
  return MATCH_LEVELS.find(({ minScore }) => totalScore >= minScore) ?? { label: 'Low match', tone: 'neutral' };
}

export function MatchScoreRing({ totalScore, size }: { totalScore: number; size?: number }): ReactElement {
  return (
    <ScoreRing
      value={totalScore}
      label={`Match score ${totalScore} out of 100`}
      tone={getMatchLevel(totalScore).tone}
      size={size}
    />
  );
}
