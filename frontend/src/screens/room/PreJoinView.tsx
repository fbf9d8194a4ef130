import type { ReactElement } from 'react';
import { DeviceCheckPanel } from '../../components/room/DeviceCheckPanel';
import { JoinFailureBanner } from '../../components/room/JoinFailureBanner';
import { useJoinCountdownLabel } from '../../components/room/useJoinCountdownLabel';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { SectionLabel } from '../../components/ui/SectionLabel';
import { useIsOffline } from '../../data/core/useConnection';
import type { JoinAction } from '../../data/room/useJoinRoom';
import type { RoomHandle } from '../../data/room/useVideoRoom';
import { formatTimeRange } from '../../formatting/dates';
import type { RoomViewProps } from './types';

interface PreJoinViewProps extends RoomViewProps {
  roomHandle: RoomHandle;
  joinAction: JoinAction;
}

function JoinNowButton({ interview, roomHandle, joinAction }: PreJoinViewProps): ReactElement {
  const isOffline = useIsOffline();
  const countdownLabel = useJoinCountdownLabel(interview);
  const { hasMicrophone, isCameraOn } = roomHandle.state.localMedia;
  const joinLabel = hasMicrophone && !isCameraOn ? 'Join without camera' : 'Join now';
  return (
    <Button
      label={countdownLabel || joinLabel}
      disabled={countdownLabel !== '' || !hasMicrophone || isOffline}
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
      <SectionLabel detail={formatTimeRange(interview)}>Before you join</SectionLabel>
      <DeviceCheckPanel roomHandle={roomHandle} interviewId={interview.id} />
    </Screen>
  );
}
