import { useState, type ReactElement } from 'react';
import { useIsPickerOpen } from '../../contexts/IntroVideoContext';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { CaptureProblemBanner } from './CaptureProblemBanner';
import { CaptureSheet } from './CaptureSheet';
import { AUDIENCE_TEXT } from './messages';

export function CapturePrompt(): ReactElement {
  const isPickerOpen = useIsPickerOpen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Text color="textMuted">Let companies meet you before the interview.</Text>
      {!isSheetOpen && <CaptureProblemBanner />}
      <Button
        label="Add a video"
        icon="videocam-outline"
        variant="secondary"
        size="compact"
        isLoading={isPickerOpen}
        onPress={() => setIsSheetOpen(true)}
      />
      <CaptureSheet
        isVisible={isSheetOpen}
        title="Introduce yourself"
        message={AUDIENCE_TEXT}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
