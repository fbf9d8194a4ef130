import { completeInterviewContract } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useCallable } from '../../data/core/useCallable';
import { darkTheme, ThemeContext } from '../../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

const FINISH_ERRORS_BY_REASON: Record<string, string> = {
  offline: 'You need a connection to finish. If you leave, the interview is finished for you when the room closes.',
  'interview-not-joined': 'You can finish once you and an interviewer have been connected.',
};

interface LeaveSheetProps {
  isVisible: boolean;
  interviewId: string;
  canFinish: boolean;
  onLeave: () => void;
  onFinished: () => void;
  onClose: () => void;
}

export function LeaveSheet({
  isVisible,
  interviewId,
  canFinish,
  onLeave,
  onFinished,
  onClose,
}: LeaveSheetProps): ReactElement {
  const { mutate: completeInterview, isPending, error, reset } = useCallable(completeInterviewContract);

  function closeSheet(): void {
    reset();
    onClose();
  }

  const footer = (
    <>
      {canFinish && (
        <Button
          label="Finish interview"
          icon="checkmark"
          isLoading={isPending}
          onPress={() => completeInterview({ interviewId }, { onSuccess: onFinished })}
        />
      )}
      <Button label="Leave for now" variant={canFinish ? 'secondary' : 'danger'} onPress={onLeave} />
      <Button label="Stay in the room" variant={canFinish ? 'ghost' : 'secondary'} onPress={closeSheet} />
    </>
  );

  return (
    <ThemeContext value={darkTheme}>
      <Sheet isVisible={isVisible} title="Leave the interview?" onClose={closeSheet} footer={footer}>
        <Text color="textMuted">
          {canFinish && "Finishing ends the call for everyone and can't be undone. "}
          If you leave for now, you can rejoin while the room is open.
        </Text>
        {error && (
          <Banner
            tone="danger"
            message={FINISH_ERRORS_BY_REASON[error.reason] ?? "Couldn't finish the interview. Try again."}
          />
        )}
      </Sheet>
    </ThemeContext>
  );
}
