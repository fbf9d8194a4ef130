import { Camera } from 'expo-camera';
import type { CallDevices, CallPermissions } from '../types';

export const callPermissions: CallPermissions = {
  async check(): Promise<CallDevices> {
    const [microphone, camera] = await Promise.all([
      Camera.getMicrophonePermissionsAsync(),
      Camera.getCameraPermissionsAsync(),
    ]);
    return { microphone: microphone.granted, camera: camera.granted };
  },

  async request(): Promise<CallDevices> {
    // Sequential, because Android shows one permission dialog at a time.
    const microphone = await Camera.requestMicrophonePermissionsAsync();
    const camera = await Camera.requestCameraPermissionsAsync();
    return { microphone: microphone.granted, camera: camera.granted };
  },
};
