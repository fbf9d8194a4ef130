import type { ReactElement } from 'react';
import type { LocalMediaState, VideoRoom } from '../../services/room/types';
import { useToast } from '../ui/ToastProvider';
import { CallButton } from './CallButton';

interface MediaButtonsProps {
  room: VideoRoom;
  localMedia: LocalMediaState;
}

/** Mute, camera and flip. Place them in a row on a dark surface. */
export function MediaButtons({ room, localMedia }: MediaButtonsProps): ReactElement {
  const { showToast } = useToast();
  const { hasMicrophone, hasCamera, isMicOn, isCameraOn } = localMedia;

  function flipCamera(): void {
    room.flip().catch(() => showToast({ message: "Couldn't switch the camera", tone: 'danger' }));
  }

  return (
    <>
      <CallButton
        label={isMicOn ? 'Mute' : 'Unmute'}
        icon={isMicOn ? 'mic' : 'mic-off'}
        variant={isMicOn ? 'regular' : 'active'}
        disabled={!hasMicrophone}
        onPress={() => room.setMic(!isMicOn)}
      />
      <CallButton
        label="Camera"
        aria-label={isCameraOn ? 'Turn camera off' : 'Turn camera on'}
        icon={isCameraOn ? 'videocam' : 'videocam-off'}
        variant={isCameraOn ? 'regular' : 'active'}
        disabled={!hasCamera}
        onPress={() => room.setCamera(!isCameraOn)}
      />
      <CallButton
        label="Flip"
        aria-label="Flip camera"
        icon="camera-reverse"
        disabled={!isCameraOn}
        onPress={flipCamera}
      />
    </>
  );
}
