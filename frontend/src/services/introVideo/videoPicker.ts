import { INTRO_VIDEO_LIMITS } from '@rolelight/domain';
import { Camera } from 'expo-camera';
import {
  CameraType,
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import type { ImagePickerResult } from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickerResult, VideoPicker } from './types';

function toPickerResult(result: ImagePickerResult | null): PickerResult {
  const asset = result?.assets?.[0];
  return asset ? { status: 'picked', uri: asset.uri, durationMs: asset.duration ?? null } : { status: 'cancelled' };
}

// Android records in the camera app, which has its own permission. iOS would record a silent video.
async function requestMicrophoneAccess(): Promise<boolean> {
  return Platform.OS === 'android' || (await Camera.requestMicrophonePermissionsAsync()).granted;
}

export const videoPicker: VideoPicker = {
  async recordVideo() {
    if (!(await requestCameraPermissionsAsync()).granted) return { status: 'camera-denied' };
    if (!(await requestMicrophoneAccess())) return { status: 'microphone-denied' };
    const result = await launchCameraAsync({
      mediaTypes: 'videos',
      cameraType: CameraType.front,
      videoMaxDuration: INTRO_VIDEO_LIMITS.maxDurationSec,
    });
    return toPickerResult(result);
  },

  // The system's picker needs no library permission.
  async chooseVideo() {
    return toPickerResult(await launchImageLibraryAsync({ mediaTypes: 'videos', shouldDownloadFromNetwork: true }));
  },

  async getPendingResult() {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) throw new Error(`pending picker result has error code ${result.code}`);
    return toPickerResult(result);
  },
};
