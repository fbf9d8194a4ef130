import type { ReactElement } from 'react';
import type { DeviceCheck } from '../../data/room/useDeviceCheck';
import { Banner } from '../ui/Banner';

const MICROPHONE_PROBLEMS = {
  denied: {
    title: 'Microphone access is off',
    message:
      "You can't join an interview without it. Allow Rolelight to use the microphone in Settings, then come back.",
  },
  unavailable: {
    title: "Can't use your microphone",
    message: "You can't join an interview without it. End any other call or recording, then try again.",
  },
};

const CAMERA_PROBLEMS = {
  denied: {
    title: 'Camera access is off',
    message: 'You can join without video. To be seen, allow Rolelight to use the camera in Settings.',
  },
  unavailable: {
    title: "Can't use your camera",
    message: 'You can join without video. To be seen, close other apps that use the camera, then try again.',
  },
};

/** A microphone problem comes first, because only it blocks joining. */
export function DeviceProblemBanner({ deviceCheck }: { deviceCheck: DeviceCheck }): ReactElement | null {
  const { microphoneStatus, cameraStatus, openSettings, retry } = deviceCheck;
  const actions = {
    denied: { label: 'Open settings', onPress: openSettings },
    unavailable: { label: 'Retry', onPress: retry },
  };
  if (microphoneStatus === 'denied' || microphoneStatus === 'unavailable') {
    return (
      <Banner
        tone="danger"
        icon="mic-off"
        {...MICROPHONE_PROBLEMS[microphoneStatus]}
        action={actions[microphoneStatus]}
      />
    );
  }
  if (cameraStatus === 'denied' || cameraStatus === 'unavailable') {
    return (
      <Banner
        isAnnounced
        tone="warning"
        icon="videocam-off"
        {...CAMERA_PROBLEMS[cameraStatus]}
        action={actions[cameraStatus]}
      />
    );
  }
  return null;
}
