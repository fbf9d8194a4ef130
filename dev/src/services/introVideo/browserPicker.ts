import { SECOND_MS } from '@rolelight/domain';
import type { PickerResult, VideoPicker } from '@rolelight/frontend/src/services/introVideo/types';
import { launchImageLibraryAsync } from 'expo-image-picker';

async function chooseVideo(): Promise<PickerResult> {
  const asset = (await launchImageLibraryAsync({ mediaTypes: 'videos' })).assets?.[0];
  // In a browser, `duration` is in seconds.
  return asset
    ? { status: 'picked', uri: asset.uri, durationMs: (asset.duration ?? 0) * SECOND_MS }
    : { status: 'cancelled' };
}

/** A desktop browser has no camera app, so recording also opens the file dialog. */
export const browserPicker: VideoPicker = {
  async recordVideo() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? { status: 'camera-denied' } : chooseVideo();
  },
  chooseVideo,
  getPendingResult: () => Promise.resolve({ status: 'cancelled' }),
};
