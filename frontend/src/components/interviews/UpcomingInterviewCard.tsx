import { useNavigation } from '@react-navigation/native';
import type { InterviewEntry } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatRelativeDay, formatTimeRange } from '../../formatting/dates';
import { ApplicationHeading } from '../applications/ApplicationHeading';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { SectionLabel } from '../ui/SectionLabel';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { InterviewActions } from './InterviewActions';

interface UpcomingInterviewCardProps {
  entry: InterviewEntry;
  isNext: boolean;
  now: number;
}

export function UpcomingInterviewCard({ entry, isNext, now }: UpcomingInterviewCardProps): ReactElement {
  const navigation = useNavigation();
  const { interview, application } = entry;
  return (
    <Card>
      <Row justify="space-between" wrap>
        <SectionLabel>{isNext ? 'Next up' : 'Scheduled'}</SectionLabel>
        <Tag tone="info" label={`${formatRelativeDay(interview.startAt, now)} · ${formatTimeRange(interview)}`} />
      </Row>
      <Touchable onPress={() => navigation.navigate('InterviewDetail', { interviewId: interview.id })}>
        <ApplicationHeading application={application} hasChevron />
      </Touchable>
      <InterviewActions entry={entry} />
    </Card>
  );
}
