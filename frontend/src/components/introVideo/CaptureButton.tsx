import type { ComponentProps, ReactElement } from 'react';
import { useIntroVideoWorkflow, useVideoDraftState } from '../../contexts/IntroVideoContext';
import type { CaptureSource } from '../../data/introVideo/draftStore';
import { Button } from '../ui/Button';

interface CaptureButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  source: CaptureSource;
}

export function CaptureButton({ source, ...buttonProps }: CaptureButtonProps): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const isActive = useVideoDraftState((state) => state.activeSource === source);
  return <Button {...buttonProps} isLoading={isActive} onPress={() => workflow.captureClip(source)} />;
}
