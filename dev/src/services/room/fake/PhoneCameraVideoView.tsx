import type { CallVideoViewProps } from '@rolelight/frontend/src/services/room/types';
import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { isLocalFakeStream } from './FakeStream';
import { SilhouetteVideoView } from './SilhouetteVideoView';

/** Shows the phone's camera as the fake room's self-view. Unlike react-native-webrtc, expo-camera is in Expo Go. */
export function PhoneCameraVideoView(props: CallVideoViewProps): ReactElement {
  if (!isLocalFakeStream(props.stream)) return <SilhouetteVideoView {...props} />;
  return <CameraView facing={props.isMirrored ? 'front' : 'back'} style={StyleSheet.absoluteFill} />;
}
