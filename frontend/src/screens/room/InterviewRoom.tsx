import { getJoinWindowState, isInCall } from '@rolelight/domain';
import { useState, type ReactElement } from 'react';
import { useTickingValue } from '../../data/core/useTickingValue';
import { useJoinRoom } from '../../data/room/useJoinRoom';
import { useVideoRoom } from '../../data/room/useVideoRoom';
import { useServerClock } from '../../data/serverClock';
import { CallView } from './CallView';
import { DisconnectedView } from './DisconnectedView';
import { EndedView } from './EndedView';
import { PreJoinView } from './PreJoinView';
import type { RoomViewProps } from './types';

/** Unmounting it releases the camera and microphone. */
function OpenRoom({ onFinished, ...viewProps }: RoomViewProps & { onFinished: () => void }): ReactElement {
  const roomHandle = useVideoRoom();
  const joinAction = useJoinRoom(roomHandle, viewProps.interview.id);
  const { connection } = roomHandle.state;

  if (isInCall(connection)) return <CallView {...viewProps} roomHandle={roomHandle} onFinished={onFinished} />;
  if (connection.status !== 'disconnected')
    return <PreJoinView {...viewProps} roomHandle={roomHandle} joinAction={joinAction} />;
  if (connection.reason === 'closed') return <EndedView {...viewProps} outcome="closed" />;
  return <DisconnectedView {...viewProps} reason={connection.reason} joinAction={joinAction} />;
}

export function InterviewRoom(viewProps: RoomViewProps): ReactElement {
  const { interview } = viewProps;
  const getServerTime = useServerClock();
  const isWindowClosed = useTickingValue(() => getJoinWindowState(interview, getServerTime()) === 'closed');
  // The function's answer can arrive before the listener delivers the new status.
  const [isFinished, setIsFinished] = useState(false);
  const status = isFinished ? 'completed' : interview.status;

  if (status !== 'scheduled' && status !== 'live') return <EndedView {...viewProps} outcome={status} />;
  if (isWindowClosed) return <EndedView {...viewProps} outcome="closed" />;
  return <OpenRoom {...viewProps} onFinished={() => setIsFinished(true)} />;
}
