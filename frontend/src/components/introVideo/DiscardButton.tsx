import { useState, type ReactElement } from 'react';
import { useIntroVideoWorkflow } from '../../contexts/IntroVideoContext';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';

export function DiscardButton(): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button label="Discard" variant="dangerGhost" size="compact" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isVisible={isConfirming}
        isDestructive
        title="Discard this video?"
        message="It hasn't been uploaded. If you recorded it here, it will be gone for good."
        confirmLabel="Discard video"
        onConfirm={workflow.discardDraft}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
