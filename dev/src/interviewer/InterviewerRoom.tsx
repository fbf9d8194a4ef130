import { createRoomAccessContract, isInCall, type Interview } from '@rolelight/domain';
import { CallLayout } from '@rolelight/frontend/src/components/room/CallLayout';
import { Banner } from '@rolelight/frontend/src/components/ui/Banner';
import { Button } from '@rolelight/frontend/src/components/ui/Button';
import { Screen } from '@rolelight/frontend/src/components/ui/Screen';
import { Stack } from '@rolelight/frontend/src/components/ui/Stack';
import { Text } from '@rolelight/frontend/src/components/ui/Text';
import { useServices } from '@rolelight/frontend/src/contexts/ServicesContext';
import { formatTimeRange } from '@rolelight/frontend/src/formatting/dates';
import { callFunction } from '@rolelight/frontend/src/services/core/callFunction';
import { useState, useSyncExternalStore, type ReactElement } from 'react';

const WAITING_CONTENT = (
  <Stack flex={1} align="center" justify="center">
    <Text variant="heading">Waiting for the candidate</Text>
  </Stack>
);

export function InterviewerRoom({ interview }: { interview: Interview }): ReactElement {
  const { createVideoRoom, firebase } = useServices();
  const [room] = useState(createVideoRoom);
  const state = useSyncExternalStore(room.subscribe, room.getState);
  const [joinError, setJoinError] = useState<Error>();
  const { connection } = state;
  const headerProps = { title: 'Interviewer', subtitle: formatTimeRange(interview) };

  async function joinRoom(): Promise<void> {
    setJoinError(undefined);
    const access = await callFunction(firebase.functions, createRoomAccessContract, { interviewId: interview.id });
    await room.startPreview({ microphone: true, camera: true });
    room.join(access.roomName, access.token);
  }

  if (isInCall(connection)) {
    return (
      <CallLayout
        {...headerProps}
        room={room}
        state={state}
        waitingContent={WAITING_CONTENT}
        onLeave={() => room.leave()}
      />
    );
  }
  return (
    <Screen {...headerProps}>
      {connection.status === 'disconnected' && <Banner tone="warning" message={`Disconnected: ${connection.reason}`} />}
      {joinError && <Banner tone="danger" message={joinError.message} />}
      <Button label="Join now" icon="videocam" onPress={() => void joinRoom().catch(setJoinError)} />
    </Screen>
  );
}
