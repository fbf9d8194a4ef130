import { calculateMatchScore, findBestSkillGain, MAX_POINTS } from '@rolelight/domain';
import type { CatalogueJob, MatchCandidate, MatchCounts } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useMatchCandidate } from '../../../data/jobs/matches';
import { formatExperienceMonths } from '../../../formatting/jobs';
import { sizes, spacing, useIsTextLarge } from '../../../theme';
import { Card } from '../../ui/Card';
import { ProgressBar } from '../../ui/ProgressBar';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { getMatchLevel, MatchScoreRing } from '../MatchScoreRing';

function describeBestGain(job: CatalogueJob, candidate: MatchCandidate, counts: MatchCounts): string {
  const gain = findBestSkillGain(job, candidate);
  if (gain) return `With ${gain.skillName} this would be ${gain.totalScore}`;
  return counts.primaryCount + counts.secondaryCount > 0
    ? 'You have every skill it asks for'
    : 'This job lists no skills';
}

function formatHeldCount(heldCount: number, totalCount: number): string {
  return totalCount === 0 ? 'none listed' : `${heldCount} of ${totalCount}`;
}

export function MatchBreakdownCard({ job }: { job: CatalogueJob }): ReactElement {
  const candidate = useMatchCandidate();
  const { totalScore, primaryPoints, secondaryPoints, experiencePoints, counts } = calculateMatchScore(candidate, job);
  return (
    <Card>
      <Row gap="md">
        <MatchScoreRing totalScore={totalScore} size={sizes.ring + spacing.sm} />
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant="cardTitle">
            {getMatchLevel(totalScore).label}
          </Text>
          <Text variant="caption" color="textMuted">
            {describeBestGain(job, candidate, counts)}
          </Text>
        </Stack>
      </Row>
      <ScorePart
        label={`Primary skills · ${formatHeldCount(counts.primaryHeldCount, counts.primaryCount)}`}
        points={primaryPoints}
        maxPoints={MAX_POINTS.primary}
      />
      <ScorePart
        label={`Secondary skills · ${formatHeldCount(counts.secondaryHeldCount, counts.secondaryCount)}`}
        points={secondaryPoints}
        maxPoints={MAX_POINTS.secondary}
      />
      <ScorePart
        label={
          counts.isExperienceInRange
            ? 'Experience in range'
            : `Experience · ${formatExperienceMonths(candidate.totalExperienceMonths)}, out of range`
        }
        points={experiencePoints}
        maxPoints={MAX_POINTS.experience}
      />
    </Card>
  );
}

function ScorePart({ label, points, maxPoints }: { label: string; points: number; maxPoints: number }): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Stack gap="xs">
      <Row align="flex-end" justify="space-between" wrap={isTextLarge}>
        <Text variant="bodyMedium">{label}</Text>
        <Text variant="bodyStrong">{`${Number(points.toFixed(1))} / ${maxPoints}`}</Text>
      </Row>
      <ProgressBar fraction={points / maxPoints} label={label} />
    </Stack>
  );
}
