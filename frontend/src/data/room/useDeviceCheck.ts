import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import type { CallDevices } from '../../services/room/types';
import { useOpenDeviceSettings } from './interruptedRoute';
import type { RoomHandle } from './useVideoRoom';

export type DeviceStatus = 'checking' | 'denied' | 'unavailable' | 'on' | 'off';

export interface DeviceCheck {
  microphoneStatus: DeviceStatus;
  cameraStatus: DeviceStatus;
  retry(): void;
  openSettings(): void;
}

function getDeviceStatus(isGranted: boolean | undefined, isOpen: boolean, isOn: boolean): DeviceStatus {
  if (isOpen) return isOn ? 'on' : 'off';
  if (isGranted === undefined) return 'checking';
  return isGranted ? 'unavailable' : 'denied';
}

/** Asks for the permissions, starts the preview, and checks again whenever the app returns to the foreground. */
export function useDeviceCheck({ state, startPreview }: RoomHandle, interviewId: string | null): DeviceCheck {
  const { callPermissions, crashReporter } = useServices();
  const openSettings = useOpenDeviceSettings(interviewId);
  const [grantedDevices, setGrantedDevices] = useState<CallDevices>();

  const openDevices = useCallback(
    async (permissionResult: Promise<CallDevices>) => {
      const devices = await permissionResult.catch((error: unknown) => {
        crashReporter.reportError(error);
        return { microphone: false, camera: false };
      });
      await startPreview(devices);
      setGrantedDevices(devices);
    },
    [crashReporter, startPreview],
  );

  useFocusEffect(
    useCallback(() => {
      const firstCheck = openDevices(callPermissions.request());
      const subscription = AppState.addEventListener('change', (appState) => {
        // Each system prompt also reactivates the app, so this waits until all of them are answered.
        if (appState === 'active') void firstCheck.then(() => openDevices(callPermissions.check()));
      });
      return () => subscription.remove();
    }, [callPermissions, openDevices]),
  );

  const { hasMicrophone, isMicOn, hasCamera, isCameraOn } = state.localMedia;
  return {
    microphoneStatus: getDeviceStatus(grantedDevices?.microphone, hasMicrophone, isMicOn),
    cameraStatus: getDeviceStatus(grantedDevices?.camera, hasCamera, isCameraOn),
    retry: () => void openDevices(callPermissions.check()),
    openSettings,
  };
}
