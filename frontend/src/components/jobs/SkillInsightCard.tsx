import { GOOD_MATCH_SCORE } from '@rolelight/domain';
import type { SkillInsight } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount } from '../../formatting/text';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';

const EXAMPLE_TITLE_COUNT = 3;

interface SkillInsightCardProps {
  insight: SkillInsight;
  /** The count that fills the bar. */
  maxLiftedJobCount: number;
  onPress: () => void;
}

export function SkillInsightCard({ insight, maxLiftedJobCount, onPress }: SkillInsightCardProps): ReactElement {
  const { skillName, openJobCount, liftedJobs } = insight;
  const liftedJobCount = formatCount(liftedJobs.length, 'job');
  const summary = `${skillName} lifts ${liftedJobCount} to ${GOOD_MATCH_SCORE} or more`;
  const exampleTitles = [...new Set(liftedJobs.map(({ job }) => job.title))].slice(0, EXAMPLE_TITLE_COUNT);
  return (
    <Card aria-label={summary} onPress={onPress}>
      <Row>
        <Row flex={1} wrap justify="space-between">
          <Stack gap="xxs" style={styles.heading}>
            <Text variant="cardTitle">{skillName}</Text>
            <Text variant="caption" color="textMuted">
              {`In ${formatCount(openJobCount, 'open job')}`}
            </Text>
          </Stack>
          <Tag tone="success" icon="trending-up" label={`Lifts ${liftedJobCount}`} />
        </Row>
        <Icon name="chevron-forward" color="textMuted" />
      </Row>
      <ProgressBar fraction={liftedJobs.length / maxLiftedJobCount} label="Compared with the top skill" />
      <IconText icon="briefcase-outline" text={exampleTitles.join(' · ')} numberOfLines={1} />
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { maxWidth: '100%' } });
