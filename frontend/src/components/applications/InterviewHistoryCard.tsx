import { useNavigation } from '@react-navigation/native';
import type { InterviewEntry } from '@rolelight/domain';
import { Fragment, type ReactElement } from 'react';
import { formatDateTime } from '../../formatting/dates';
import { FeedbackLinkRow } from '../feedback/FeedbackLinkRow';
import { getInterviewStatusTag } from '../interviews/interviewStatusTag';
import { Card } from '../ui/Card';
import { DividedRows } from '../ui/DividedRows';
import { ListRow } from '../ui/ListRow';
import { SectionLabel } from '../ui/SectionLabel';

export function InterviewHistoryCard({ entries, now }: { entries: InterviewEntry[]; now: number }): ReactElement {
  const navigation = useNavigation();
  return (
    <Card>
      <SectionLabel>Interviews and feedback</SectionLabel>
      <DividedRows>
        {entries.map(({ interview, feedbackList }) => (
          <Fragment key={interview.id}>
            <ListRow
              icon="videocam-outline"
              title={formatDateTime(interview.startAt, now)}
              subtitle={`${getInterviewStatusTag(interview, now).label} · ${interview.durationMin} min`}
              onPress={() => navigation.navigate('InterviewDetail', { interviewId: interview.id })}
            />
            {feedbackList.map((feedback) => (
              <FeedbackLinkRow key={feedback.id} feedback={feedback} />
            ))}
          </Fragment>
        ))}
      </DividedRows>
    </Card>
  );
}
