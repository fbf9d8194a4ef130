import type { ScoredJob } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatTimeAgo } from '../../../formatting/dates';
import { NO_BREAK_SPACE } from '../../../formatting/text';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CompanyLogo } from '../CompanyLogo';
import { MatchScoreRing } from '../MatchScoreRing';

interface JobCardHeaderProps extends ScoredJob {
  isNew: boolean;
  now: number;
}

export function JobCardHeader({ job, score, isNew, now }: JobCardHeaderProps): ReactElement {
  const postedAgo = formatTimeAgo(job.postedAt, now).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <Row gap="md" align="flex-start">
      <CompanyLogo name={job.company.name} logoUrl={job.company.logoUrl} />
      <Stack flex={1} gap="xxs">
        {isNew && (
          <Text variant="label" color="warning">
            New
          </Text>
        )}
        <Text variant="cardTitle" numberOfLines={3}>
          {job.title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {`${job.company.name} · ${postedAgo}`}
        </Text>
      </Stack>
      <MatchScoreRing totalScore={score.totalScore} />
    </Row>
  );
}
