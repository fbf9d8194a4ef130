import type { ReactElement } from 'react';
import { Illustration } from '../ui/Illustration';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CaptureActions } from './CaptureActions';
import { DURATION_RANGE_TEXT } from './messages';
import { TalkingPoints } from './TalkingPoints';

export function CaptureGuide(): ReactElement {
  return (
    <Stack gap="lg">
      <Stack gap="xs" align="center">
        <Illustration name="video" />
        <Text variant="cardTitle" align="center">
          Say hello in {DURATION_RANGE_TEXT}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          Only companies you apply to can watch it.
        </Text>
      </Stack>
      <TalkingPoints />
      <CaptureActions />
    </Stack>
  );
}
