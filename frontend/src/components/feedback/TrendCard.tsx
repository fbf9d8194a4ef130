import { MAX_RATING, type CriterionSummary } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatDate } from '../../formatting/dates';
import { CATEGORY_NAMES, formatAverage, formatTrend } from '../../formatting/feedback';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { AXIS_WIDTH, TrendChart } from './TrendChart';

interface TrendCardProps {
  summary: CriterionSummary;
  isFocusArea: boolean;
  now: number;
}

export function TrendCard({ summary, isFocusArea, now }: TrendCardProps): ReactElement {
  const { category, criterion, averageScore, samples } = summary;
  const boundarySamples = samples.filter((_, index) => index === 0 || index === samples.length - 1);
  return (
    <Card>
      <Stack gap="xs">
        <SectionLabel>{CATEGORY_NAMES[category]}</SectionLabel>
        <Text role="heading" variant="heading">
          {criterion}
        </Text>
        <Text color="textMuted">{formatTrend(summary)}</Text>
      </Stack>
      <Row wrap>
        <Tag label={`Average ${formatAverage(averageScore)} out of ${MAX_RATING}`} />
        {isFocusArea && <Tag tone="warning" icon="flag-outline" label="Focus area" />}
      </Row>
      <Stack gap="none">
        <TrendChart scores={samples.map(({ score }) => score)} />
        <Row aria-hidden justify={samples.length === 1 ? 'center' : 'space-between'} style={styles.dateAxis}>
          {boundarySamples.map(({ id, interviewAt }) => (
            <Text key={id} variant="caption" color="textMuted">
              {formatDate(interviewAt, now)}
            </Text>
          ))}
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ dateAxis: { marginLeft: AXIS_WIDTH } });
