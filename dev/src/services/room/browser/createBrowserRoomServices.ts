import type { CoreServices } from '@rolelight/frontend/src/services/core/types';
import { MeshVideoRoom } from '@rolelight/frontend/src/services/room/call/MeshVideoRoom';
import type { Peer, PeerOptions } from '@rolelight/frontend/src/services/room/call/types';
import type { CallDevices, RoomServices } from '@rolelight/frontend/src/services/room/types';
import type { RtcMediaDevices } from '@rolelight/frontend/src/services/room/webrtc/types';
import { WebRtcPeer } from '@rolelight/frontend/src/services/room/webrtc/WebRtcPeer';
import { BrowserVideoView } from './BrowserVideoView';

const mediaDevices: RtcMediaDevices = {
  getUserMedia: (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  releaseStream: (stream: MediaStream) => stream.getTracks().forEach((track) => track.stop()),
};

/** A browser prompts inside `getUserMedia`, so anything that is not denied counts as allowed. */
async function checkPermissions(): Promise<CallDevices> {
  const microphone = await navigator.permissions.query({ name: 'microphone' });
  const camera = await navigator.permissions.query({ name: 'camera' });
  return { microphone: microphone.state !== 'denied', camera: camera.state !== 'denied' };
}

function createPeer(options: PeerOptions): Peer {
  const connection = new RTCPeerConnection(options.configuration);
  // react-native-webrtc plays remote audio by itself; a browser needs an element.
  const audioElement = new Audio();
  audioElement.autoplay = true;
  connection.addEventListener('track', ({ track }) => {
    if (track.kind === 'audio') audioElement.srcObject = new MediaStream([track]);
  });
  return new WebRtcPeer(connection, options);
}

/** The production room logic on the browser's WebRTC classes. */
export function createBrowserRoomServices(coreServices: CoreServices): RoomServices {
  return {
    createVideoRoom: () => new MeshVideoRoom(coreServices, { mediaDevices, createPeer }),
    callPermissions: { check: checkPermissions, request: checkPermissions },
    CallVideoView: BrowserVideoView,
  };
}
