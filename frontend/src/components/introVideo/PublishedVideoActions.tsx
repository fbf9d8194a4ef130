import { useState, type ReactElement } from 'react';
import { useIntroVideoWorkflow, useVideoDraftState } from '../../contexts/IntroVideoContext';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Stack } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ButtonRow } from './ButtonRow';
import { CaptureActions } from './CaptureActions';
import { TalkingPoints } from './TalkingPoints';

export function PublishedVideoActions(): ReactElement {
  const workflow = useIntroVideoWorkflow();
  const hasCaptureProblem = useVideoDraftState((state) => state.captureProblem !== null);
  const [action, setAction] = useState<'re-record' | 'delete' | null>(null);

  function cancelAction(): void {
    workflow.dismissCaptureProblem();
    setAction(null);
  }

  if (action === 're-record' || hasCaptureProblem) {
    return (
      <>
        <Stack gap="xxs">
          <Text variant="cardTitle">Record a new video</Text>
          <Text variant="caption" color="textMuted">
            This one stays on your profile until the new one is ready.
          </Text>
        </Stack>
        <TalkingPoints />
        <CaptureActions />
        <Button label="Keep this video" variant="ghost" size="compact" onPress={cancelAction} />
      </>
    );
  }

  return (
    <>
      <ButtonRow>
        <Button label="Re-record" variant="secondary" size="compact" onPress={() => setAction('re-record')} />
        <Button
          label="Delete"
          aria-label="Delete intro video"
          variant="dangerGhost"
          size="compact"
          onPress={() => setAction('delete')}
        />
      </ButtonRow>
      <ConfirmSheet
        isVisible={action === 'delete'}
        isDestructive
        title="Delete your intro video?"
        message="Companies will no longer see it on your profile. You can't undo this."
        confirmLabel="Delete video"
        onConfirm={workflow.deleteVideo}
        onClose={cancelAction}
      />
    </>
  );
}
