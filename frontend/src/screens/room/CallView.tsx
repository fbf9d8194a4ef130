import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { CallLayout } from '../../components/room/CallLayout';
import { LeaveSheet } from '../../components/room/LeaveSheet';
import { WaitingMessage } from '../../components/room/WaitingMessage';
import { useSignallingRetry } from '../../data/room/useSignallingRetry';
import type { RoomHandle } from '../../data/room/useVideoRoom';
import type { RoomViewProps } from './types';

interface CallViewProps extends RoomViewProps {
  roomHandle: RoomHandle;
  onFinished: () => void;
}

export function CallView({
  interview,
  companyName,
  jobTitle,
  roomHandle,
  onExit,
  onFinished,
}: CallViewProps): ReactElement {
  const { room, state } = roomHandle;
  const navigation = useNavigation();
  // Leave, Android's back button and the iOS back gesture all arrive here as a held navigation action.
  const [pendingExit, setPendingExit] = useState<NavigationAction | null>(null);
  usePreventRemove(true, ({ data }) => setPendingExit(data.action));
  useSignallingRetry(state.connection.status === 'reconnecting');

  return (
    <>
      <CallLayout
        room={room}
        state={state}
        title={companyName}
        subtitle={jobTitle}
        waitingContent={<WaitingMessage state={state} />}
        onLeave={onExit}
      />
      <LeaveSheet
        isVisible={pendingExit !== null}
        interviewId={interview.id}
        canFinish={state.haveBothSidesJoined}
        onLeave={() => pendingExit && navigation.dispatch(pendingExit)}
        onFinished={onFinished}
        onClose={() => setPendingExit(null)}
      />
    </>
  );
}
