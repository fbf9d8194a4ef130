import type { ReactElement } from 'react';
import { JoinFailureBanner } from '../../components/room/JoinFailureBanner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { JoinAction } from '../../data/room/useJoinRoom';
import type { RoomViewProps } from './types';

const CONTENT_BY_REASON = {
  timeout: {
    illustration: 'offline',
    title: 'Connection lost — rejoin',
    message: 'The interview is still open. Your microphone and camera stay as you set them.',
  },
  replaced: {
    illustration: 'video',
    title: 'You joined on another device',
    message: 'The interview continues there. Rejoin to move it back to this device.',
  },
} as const;

interface DisconnectedViewProps extends RoomViewProps {
  reason: keyof typeof CONTENT_BY_REASON;
  joinAction: JoinAction;
}

export function DisconnectedView({
  companyName,
  jobTitle,
  reason,
  joinAction,
  onExit,
}: DisconnectedViewProps): ReactElement {
  const content = CONTENT_BY_REASON[reason];
  useAnnouncement(content.title);
  const footer = (
    <>
      <JoinFailureBanner reason={joinAction.failureReason} />
      <Button label="Rejoin" isLoading={joinAction.isJoining} onPress={joinAction.join} />
    </>
  );
  return (
    <Screen title={companyName} subtitle={jobTitle} onBack={onExit} footer={footer}>
      <EmptyState {...content} />
    </Screen>
  );
}
