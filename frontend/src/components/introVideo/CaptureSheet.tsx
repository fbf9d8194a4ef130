import type { ReactElement } from 'react';
import { useIntroVideoWorkflow, useIsPickerOpen } from '../../contexts/IntroVideoContext';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { CaptureActions } from './CaptureActions';
import { CaptureProblemBanner } from './CaptureProblemBanner';
import { DURATION_RANGE_TEXT } from './messages';
import { TalkingPoints } from './TalkingPoints';

interface CaptureSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  onClose: () => void;
}

export function CaptureSheet({ isVisible, title, message, onClose }: CaptureSheetProps): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const isPickerOpen = useIsPickerOpen();

  function closeSheet(): void {
    workflow.dismissCaptureProblem();
    onClose();
  }

  // On iOS the sheet is a window overlay, which would cover the picker.
  return (
    <Sheet isVisible={isVisible && !isPickerOpen} title={title} onClose={closeSheet} footer={<CaptureActions />}>
      <CaptureProblemBanner />
      <Text color="textMuted">
        Talk for {DURATION_RANGE_TEXT}. {message}
      </Text>
      <TalkingPoints />
    </Sheet>
  );
}
