import { Platform } from 'react-native';
import { LOOPBACK_HOST } from './emulators/suites';

const ANDROID_EMULATOR_HOST_ALIAS = '10.0.2.2';

/** The development computer's address as seen from the app. `npm run dev:lan` sets the variable. */
export const SERVER_HOST: string =
  process.env.EXPO_PUBLIC_EMULATOR_HOST ?? (Platform.OS === 'android' ? ANDROID_EMULATOR_HOST_ALIAS : LOOPBACK_HOST);
