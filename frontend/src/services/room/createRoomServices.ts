import { mediaDevices, RTCPeerConnection, type MediaStream } from 'react-native-webrtc';
import type { CoreServices } from '../core/types';
import { MeshVideoRoom } from './call/MeshVideoRoom';
import type { CallPlatform } from './call/types';
import { callPermissions } from './native/callPermissions';
import { enterCallMode } from './native/enterCallMode';
import { NativeVideoView } from './native/NativeVideoView';
import type { RoomServices } from './types';
import { WebRtcPeer } from './webrtc/WebRtcPeer';

export function createRoomServices(coreServices: CoreServices): RoomServices {
  const platform: CallPlatform = {
    mediaDevices: {
      getUserMedia: (constraints) => mediaDevices.getUserMedia(constraints),
      // `track.stop()` only disables a native track; `release` frees the camera and microphone.
      releaseStream: (stream: MediaStream) => stream.release(),
    },
    createPeer: (options) => new WebRtcPeer(new RTCPeerConnection(options.configuration), options),
    enterCallMode: () => enterCallMode((error) => coreServices.crashReporter.reportError(error)),
  };
  return {
    createVideoRoom: () => new MeshVideoRoom(coreServices, platform),
    callPermissions,
    CallVideoView: NativeVideoView,
  };
}
