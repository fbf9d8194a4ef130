import { SECOND_MS } from '@rolelight/domain';
import type { ReactElement } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useTickingValue } from '../../data/core/useTickingValue';
import type { VideoRoom, VideoRoomState } from '../../services/room/types';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';

function RemainingSeconds({ deadline }: { deadline: number }): ReactElement {
  const { getCurrentTime } = useServices();
  const remainingSeconds = useTickingValue(() => Math.max(Math.ceil((deadline - getCurrentTime()) / SECOND_MS), 0));
  return (
    <Text variant="fieldLabel" color="warning" aria-label={`${remainingSeconds} seconds left`}>
      {remainingSeconds} s
    </Text>
  );
}

export function CallBanner({ room, state }: { room: VideoRoom; state: VideoRoomState }): ReactElement | null {
  const { connection, localMedia, isConnectionWeak } = state;
  if (connection.status === 'reconnecting') {
    const countdown = <RemainingSeconds deadline={connection.deadline} />;
    return <Banner isAnnounced tone="warning" icon="sync" message="Reconnecting…" trailing={countdown} />;
  }
  if (localMedia.isAudioOnly) {
    const action = { label: 'Turn video back on', onPress: () => room.setAudioOnly(false) };
    return <Banner isAnnounced icon="headset" message="Audio only: all video is paused" action={action} />;
  }
  if (isConnectionWeak) {
    const action = { label: 'Switch to audio only', onPress: () => room.setAudioOnly(true) };
    return <Banner isAnnounced tone="warning" icon="cellular" message="The connection is weak" action={action} />;
  }
  return null;
}
