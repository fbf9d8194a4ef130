import { useState, type ReactElement } from 'react';
import { useIntroVideoWorkflow, useIsPickerOpen } from '../../contexts/IntroVideoContext';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { CaptureProblemBanner } from './CaptureProblemBanner';
import { CaptureSheet } from './CaptureSheet';

export function PublishedVideoActions(): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const isPickerOpen = useIsPickerOpen();
  const [openSheet, setOpenSheet] = useState<'capture' | 'delete' | null>(null);
  return (
    <>
      {openSheet !== 'capture' && <CaptureProblemBanner />}
      <ButtonRow>
        <Button
          label="Re-record"
          variant="secondary"
          size="compact"
          isLoading={isPickerOpen}
          onPress={() => setOpenSheet('capture')}
        />
        <Button
          label="Delete"
          aria-label="Delete intro video"
          variant="dangerGhost"
          size="compact"
          onPress={() => setOpenSheet('delete')}
        />
      </ButtonRow>
      <CaptureSheet
        isVisible={openSheet === 'capture'}
        title="Record a new video"
        message="Your current video stays until the new one is ready."
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        isDestructive
        title="Delete your video?"
        message="Companies will no longer see it on your profile. You can't undo this."
        confirmLabel="Delete video"
        onConfirm={workflow.deleteVideo}
        onClose={() => setOpenSheet(null)}
      />
    </>
  );
}
