import { useNavigation } from '@react-navigation/native';
import type { InterviewEntry } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { formatDateTime } from '../../formatting/dates';
import { ApplicationHeading } from '../applications/ApplicationHeading';
import { FeedbackLinkRow } from '../feedback/FeedbackLinkRow';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { Row } from '../ui/Row';
import { Stack } from '../ui/Stack';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { getInterviewStatusTag } from './interviewStatusTag';

export function PastInterviewCard({ entry, now }: { entry: InterviewEntry; now: number }): ReactElement {
  const navigation = useNavigation();
  const { interview, application, feedbackList } = entry;
  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('InterviewDetail', { interviewId: interview.id })}>
        <Stack>
          <ApplicationHeading application={application} hasChevron />
          <Row justify="space-between" wrap>
            <Tag {...getInterviewStatusTag(interview, now)} />
            <Text variant="caption" color="textMuted">
              {formatDateTime(interview.startAt, now)}
            </Text>
          </Row>
        </Stack>
      </Touchable>
      {feedbackList.length > 0 && <Divider />}
      {feedbackList.map((feedback) => (
        <FeedbackLinkRow key={feedback.id} feedback={feedback} />
      ))}
    </Card>
  );
}
