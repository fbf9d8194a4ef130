import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { Illustration } from '../ui/Illustration';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { CaptureActions } from './CaptureActions';
import { CaptureProblemBanner } from './CaptureProblemBanner';
import { AUDIENCE_TEXT, DURATION_RANGE_TEXT } from './messages';
import { TalkingPoints } from './TalkingPoints';

// In a shorter window the illustration would push the Record button out of view.
const ILLUSTRATION_MIN_WINDOW_HEIGHT = 720;

export function CaptureGuide(): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <Stack gap="lg">
      <Stack gap="xs" align="center">
        {height >= ILLUSTRATION_MIN_WINDOW_HEIGHT && <Illustration name="video" />}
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
