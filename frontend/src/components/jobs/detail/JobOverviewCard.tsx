import type { CatalogueJob } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { formatTimeAgo } from '../../../formatting/dates';
import { formatExperienceRange } from '../../../formatting/jobs';
import { formatSalaryRange } from '../../../formatting/salary';
import { spacing } from '../../../theme';
import { Card } from '../../ui/Card';
import { IconText } from '../../ui/IconText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { CompanyLogo } from '../CompanyLogo';
import { JobLocation } from '../JobLocation';

export function JobOverviewCard({ job }: { job: CatalogueJob }): ReactElement {
  const { getCurrentTime } = useServices();
  const salaryRange = formatSalaryRange(job);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <CompanyLogo name={job.company.name} logoUrl={job.company.logoUrl} />
        <Stack flex={1} gap="xxs">
          <Text role="heading" variant="cardTitle" selectable>
            {job.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {`${job.company.name} · Posted ${formatTimeAgo(job.postedAt, getCurrentTime())}`}
          </Text>
        </Stack>
      </Row>
      {salaryRange && (
        <Row wrap align="baseline" style={styles.wrappingRow}>
          <Text variant="heading">{salaryRange}</Text>
          <Text variant="caption" color="textMuted">
            per year
          </Text>
        </Row>
      )}
      <Row wrap gap="md" style={styles.wrappingRow}>
        <JobLocation job={job} />
        <IconText icon="time-outline" text={formatExperienceRange(job)} />
        {!salaryRange && <IconText icon="cash-outline" text="Salary not listed" />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ wrappingRow: { rowGap: spacing.xs } });
