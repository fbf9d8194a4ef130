import type { ScoredJob } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../../contexts/ServicesContext';
import { formatTimeAgo } from '../../../formatting/dates';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CompanyLogo } from '../CompanyLogo';
import { MatchScoreRing } from '../MatchScoreRing';

export function JobCardHeader({ job, score, isNew }: ScoredJob & { isNew: boolean }): ReactElement {
  const { getCurrentTime } = useServices();
  return (
    <Row gap="md">
      <CompanyLogo companyId={job.companyId} name={job.company.name} />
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
          {`${job.company.name} · ${formatTimeAgo(job.postedAt, getCurrentTime())}`}
        </Text>
      </Stack>
      <MatchScoreRing totalScore={score.totalScore} />
    </Row>
  );
}
