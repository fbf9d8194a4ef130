import { MAX_RATING, type FeedbackEntry } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatWeekdayDate } from '../../formatting/dates';
import { ApplicationHeading } from '../applications/ApplicationHeading';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { StarRating } from './StarRating';

interface FeedbackOverviewCardProps {
  entry: FeedbackEntry;
  now: number;
  onPress?: () => void;
}

export function FeedbackOverviewCard({ entry, now, onPress }: FeedbackOverviewCardProps): ReactElement {
  const { application, interview, feedback } = entry;
  return (
    <Card onPress={onPress}>
      <ApplicationHeading
        application={application}
        detail={formatWeekdayDate(interview.startAt, now)}
        hasChevron={onPress !== undefined}
      />
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="heading">
          {feedback.overallRating}
          <Text variant="caption" color="textMuted">{` out of ${MAX_RATING} overall`}</Text>
        </Text>
        <StarRating rating={feedback.overallRating} />
      </Row>
    </Card>
  );
}
