import type { InterviewEntry } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Stack } from '../ui/Stack';
import { DeviceCheckButton } from './DeviceCheckButton';
import { JoinButton } from './JoinButton';
import { useAddToCalendar } from './useAddToCalendar';

export function InterviewActions({ entry }: { entry: InterviewEntry }): ReactElement {
  const { mutate: addToCalendar, isPending } = useAddToCalendar();
  return (
    <Stack gap="xs">
      <JoinButton interview={entry.interview} />
      <ButtonRow>
        <DeviceCheckButton />
        <Button
          label="Add to calendar"
          icon="calendar-outline"
          variant="ghost"
          size="compact"
          isLoading={isPending}
          onPress={() => addToCalendar(entry)}
        />
      </ButtonRow>
    </Stack>
  );
}
