import type { InterviewOutcome } from '@rolelight/domain';
import type { ComponentProps, ReactElement } from 'react';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { RoomViewProps } from './types';

/** `closed`: the room has closed, and the server has not recorded the outcome yet. */
type RoomOutcome = InterviewOutcome | 'closed';

const CONTENT_BY_OUTCOME: Record<RoomOutcome, ComponentProps<typeof EmptyState>> = {
  completed: {
    illustration: 'feedback',
    title: 'Interview finished',
    message: 'Well done. Your feedback appears under past interviews once the company publishes it.',
  },
  cancelled: {
    illustration: 'interviews',
    title: 'Interview cancelled',
    message: 'The company cancelled this interview. Your application shows what happens next.',
  },
  no_show: {
    illustration: 'interviews',
    title: 'The room has closed',
    message: "The interview didn't take place. The company can propose new times.",
  },
  closed: {
    illustration: 'interviews',
    title: 'The room has closed',
    message: 'This interview can no longer be joined. Your application shows what happens next.',
  },
};

export function EndedView({
  companyName,
  jobTitle,
  outcome,
  onExit,
}: RoomViewProps & { outcome: RoomOutcome }): ReactElement {
  const content = CONTENT_BY_OUTCOME[outcome];
  useAnnouncement(content.title);
  return (
    <Screen title={companyName} subtitle={jobTitle} onBack={onExit} footer={<Button label="Done" onPress={onExit} />}>
      <EmptyState {...content} />
    </Screen>
  );
}
