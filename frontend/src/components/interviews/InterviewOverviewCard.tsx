import { isInterviewUpcoming, type InterviewEntry } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatTimeRange, formatWeekdayDate } from '../../formatting/dates';
import { ApplicationHeading } from '../applications/ApplicationHeading';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { InterviewActions } from './InterviewActions';
import { getInterviewStatusTag } from './interviewStatusTag';

export function InterviewOverviewCard({ entry, now }: { entry: InterviewEntry; now: number }): ReactElement {
  const { interview, application } = entry;
  return (
    <Card>
      <ApplicationHeading application={application} />
      <Divider />
      <Stack gap="xxs">
        <Row justify="space-between" wrap>
          <Text variant="heading">{formatWeekdayDate(interview.startAt, now)}</Text>
          <Tag {...getInterviewStatusTag(interview, now)} />
        </Row>
        <Text
          variant="bodyMedium"
          color="textMuted"
        >{`${formatTimeRange(interview)} · ${interview.durationMin} min`}</Text>
      </Stack>
      {isInterviewUpcoming(interview, now) && <InterviewActions entry={entry} />}
    </Card>
  );
}
