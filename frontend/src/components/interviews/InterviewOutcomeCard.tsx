import type { Interview, InterviewEntry } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { FeedbackLinkRow } from '../feedback/FeedbackLinkRow';
import { Card } from '../ui/Card';
import { SectionLabel } from '../ui/SectionLabel';
import { Text } from '../ui/Text';

function formatOutcome({ status }: Interview): string {
  switch (status) {
    case 'completed':
      return 'Feedback appears here once the company publishes it.';
    case 'no_show':
      return "You and the interviewer didn't connect before the room closed.";
    case 'cancelled':
      return 'The company cancelled this interview. If you added it to your calendar, delete that entry.';
    default:
      return 'The room has closed. The outcome appears here shortly.';
  }
}

export function InterviewOutcomeCard({ entry }: { entry: InterviewEntry }): ReactElement {
  const { interview, application, feedbackList } = entry;
  const isRescheduling = interview.status === 'cancelled' && application.status === 'shortlisted';
  return (
    <Card>
      <SectionLabel>{isRescheduling ? 'Rescheduling by company' : 'Outcome'}</SectionLabel>
      {feedbackList.length === 0 && <Text>{formatOutcome(interview)}</Text>}
      {feedbackList.map((feedback) => (
        <FeedbackLinkRow key={feedback.id} feedback={feedback} />
      ))}
    </Card>
  );
}
