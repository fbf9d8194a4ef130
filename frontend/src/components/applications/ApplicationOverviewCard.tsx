import { isInterviewUpcoming, type ApplicationProgress } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useIsEditPending } from '../../data/queue/useEditQueue';
import { JoinButton } from '../interviews/JoinButton';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { SectionLabel } from '../ui/SectionLabel';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { useAnnouncement } from '../ui/useAnnouncement';
import { ApplicationActions } from './ApplicationActions';
import { ApplicationHeading } from './ApplicationHeading';
import { ApplicationStatusRow } from './ApplicationStatusRow';
import { formatNextStep } from './statusTexts';

export function ApplicationOverviewCard({
  progress,
  now,
}: {
  progress: ApplicationProgress;
  now: number;
}): ReactElement {
  const { application, interviewEntries } = progress;
  const upcomingEntry = interviewEntries.find(({ interview }) => isInterviewUpcoming(interview, now));
  const nextStep = useIsEditPending(application.id)
    ? `This change is saved on your phone. ${application.companyName} gets it as soon as you're online.`
    : formatNextStep(progress, now);
  useAnnouncement(nextStep);

  return (
    <Card>
      <ApplicationHeading application={application} />
      <ApplicationStatusRow progress={progress} now={now} />
      <Divider />
      <Stack gap="xs">
        <SectionLabel>What happens next</SectionLabel>
        <Text>{nextStep}</Text>
      </Stack>
      {upcomingEntry && <JoinButton interview={upcomingEntry.interview} />}
      <ApplicationActions application={application} />
    </Card>
  );
}
