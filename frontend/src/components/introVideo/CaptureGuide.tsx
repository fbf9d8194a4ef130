import type { ReactElement } from 'react';
import { Illustration } from '../ui/Illustration';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CaptureActions } from './CaptureActions';
import { CaptureProblemBanner } from './CaptureProblemBanner';
import { AUDIENCE_TEXT, DURATION_RANGE_TEXT } from './messages';
import { TalkingPoints } from './TalkingPoints';

export function CaptureGuide(): ReactElement {
  return (
    <Stack gap="lg">
      <Stack gap="xs" align="center">
        <Illustration name="video" />
        <Text variant="cardTitle" align="center">
          Your story in {DURATION_RANGE_TEXT}
        </Text>
        <Text variant="caption" color="textMuted" align="center">
          {AUDIENCE_TEXT}
        </Text>
      </Stack>
      <TalkingPoints />
      <CaptureProblemBanner />
      <CaptureActions />
    </Stack>
  );
}
