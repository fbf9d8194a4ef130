import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

const KEEP_AWAKE_TAG = 'interview-room';
const ANDROID_12_API_LEVEL = 31;

/** InCallManager checks this permission once, in `start`. Without it the call uses the speaker. */
async function requestBluetoothPermission(): Promise<void> {
  if (Platform.OS !== 'android' || Platform.Version < ANDROID_12_API_LEVEL) return;
  await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.BLUETOOTH_CONNECT);
}

/** Sends sound to a headset, or else the speaker, and keeps the screen awake. Returns the function that undoes both. */
export function enterCallMode(onError: (error: unknown) => void): () => void {
  let isActive = true;
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(onError);
  requestBluetoothPermission()
    .finally(() => {
      if (isActive) InCallManager.start({ media: 'video' });
    })
    .catch(onError);

  return () => {
    isActive = false;
    deactivateKeepAwake(KEEP_AWAKE_TAG).catch(onError);
    InCallManager.stop();
  };
}
