import { getJoinWindow } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { DeviceCheckPanel } from '../../components/room/DeviceCheckPanel';
import { JoinFailureBanner } from '../../components/room/JoinFailureBanner';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useIsOffline } from '../../data/core/useConnection';
import { useTickingValue } from '../../data/core/useTickingValue';
import type { JoinAction } from '../../data/room/useJoinRoom';
import type { RoomHandle } from '../../data/room/useVideoRoom';
import { useServerClock } from '../../data/serverClock';
import { formatCountdown } from '../../formatting/dates';
import type { RoomViewProps } from './types';

interface PreJoinViewProps extends RoomViewProps {
  roomHandle: RoomHandle;
  joinAction: JoinAction;
}

function JoinNowButton({ interview, roomHandle, joinAction }: PreJoinViewProps): ReactElement {
  const getServerTime = useServerClock();
  const isOffline = useIsOffline();
  const countdown = useTickingValue(() => {
    const remainingMs = getJoinWindow(interview).opensAt - getServerTime();
    return remainingMs > 0 && formatCountdown(remainingMs);
  });
  const { hasMicrophone, isCameraOn } = roomHandle.state.localMedia;
  const joinLabel = hasMicrophone && !isCameraOn ? 'Join without camera' : 'Join now';
  return (
    <Button
      label={countdown ? `Join opens in ${countdown}` : joinLabel}
      disabled={Boolean(countdown) || !hasMicrophone || isOffline}
      isLoading={joinAction.isJoining}
      onPress={joinAction.join}
    />
  );
}

export function PreJoinView(props: PreJoinViewProps): ReactElement {
  const { interview, companyName, jobTitle, roomHandle, joinAction, onExit } = props;
  const footer = (
    <>
      <JoinFailureBanner reason={joinAction.failureReason} />
      <JoinNowButton {...props} />
    </>
  );
  return (
    <Screen title={companyName} subtitle={jobTitle} onBack={onExit} footer={footer}>
      <DeviceCheckPanel roomHandle={roomHandle} interviewId={interview.id} />
    </Screen>
  );
}
