import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { MediaStream, RTCView } from 'react-native-webrtc';
import type { CallVideoViewProps } from '../types';

export function NativeVideoView({ stream, isMirrored, isOverlay }: CallVideoViewProps): ReactElement {
  if (!(stream instanceof MediaStream)) throw new TypeError('stream is not a react-native-webrtc MediaStream');
  return (
    <RTCView
      streamURL={stream.toURL()}
      mirror={isMirrored}
      objectFit="cover"
      zOrder={isOverlay ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
