import type { CatalogueJob } from '@rolelight/domain';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { JobCardContent } from '../../../data/jobs/cardContent';
import { WORK_MODE_LABELS } from '../../../formatting/jobs';
import { formatCompactSalaryRange } from '../../../formatting/salary';
import { spacing } from '../../../theme';
import { ApplicationStatusTag } from '../../applications/ApplicationStatusTag';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { IconText } from '../../ui/IconText';
import { Row } from '../../ui/Row';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { JobLocation } from '../JobLocation';
import { JobCardHeader } from './JobCardHeader';
import { JobCardSkills } from './JobCardSkills';

interface JobCardProps extends JobCardContent {
  /** A highlighted last line, such as the score with one more skill. */
  highlight?: string;
  getCurrentTime: () => number;
  onOpen: (jobId: string) => void;
  onToggleSaved: (job: CatalogueJob, isSaved: boolean) => void;
}

function buildAccessibleName({ job, score, isNew, applicationStatus, highlight }: JobCardProps): string {
  const parts = [
    job.title,
    job.company.name,
    `match score ${score.totalScore}`,
    `${score.counts.primaryHeldCount} of ${score.counts.primaryCount} required skills`,
    job.city,
    WORK_MODE_LABELS[job.workMode],
    formatCompactSalaryRange(job),
    isNew && 'new',
    applicationStatus && 'in your applications',
    highlight,
  ];
  return parts.filter(Boolean).join(', ');
}

export const JobCard = memo(function JobCard(props: JobCardProps): ReactElement {
  const { job, score, candidate, isNew, isSaved, applicationStatus, highlight, getCurrentTime, onOpen, onToggleSaved } =
    props;
  const salaryRange = formatCompactSalaryRange(job);
  // The save button is a sibling of the card, because screen readers cannot reach a button inside a button.
  return (
    <View>
      <Card testID="job-card" gap="sm" aria-label={buildAccessibleName(props)} onPress={() => onOpen(job.id)}>
        <JobCardHeader job={job} score={score} isNew={isNew} now={getCurrentTime()} />
        <Row wrap gap="md" style={styles.facts}>
          <JobLocation job={job} numberOfLines={1} />
          {salaryRange && (
            <Text variant="captionStrong" style={styles.salary}>
              {salaryRange}
            </Text>
          )}
        </Row>
        <Stack gap="sm" justify="center" style={styles.besideSaveButton}>
          <JobCardSkills job={job} candidate={candidate} />
          {highlight && <IconText icon="trending-up" color="success" text={highlight} />}
          {applicationStatus && (
            <Row wrap>
              <IconText icon="paper-plane-outline" text="Your application" />
              <ApplicationStatusTag status={applicationStatus} />
            </Row>
          )}
        </Stack>
      </Card>
      <IconButton
        icon={isSaved ? 'bookmark' : 'bookmark-outline'}
        label={isSaved ? 'Unsave this job' : 'Save this job'}
        size="md"
        color={isSaved ? 'accent' : 'textMuted'}
        onPress={() => onToggleSaved(job, isSaved)}
        style={styles.saveButton}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  facts: { rowGap: spacing.xs },
  salary: { marginLeft: 'auto' },
  besideSaveButton: { minHeight: spacing.xxl, marginTop: spacing.xxs, marginRight: spacing.xxl },
  saveButton: { position: 'absolute', right: spacing.xs, bottom: spacing.sm },
});
