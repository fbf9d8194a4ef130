import type { IceCandidate } from '@rolelight/domain';

// The part of the WebRTC API that the room uses. react-native-webrtc and browsers both satisfy it.

export interface RtcVideoConstraints {
  facingMode: 'user' | 'environment';
  width: number;
  height: number;
  frameRate: number;
}

export interface RtcStreamConstraints {
  audio: boolean;
  video: RtcVideoConstraints | false;
}

export interface RtcTrack {
  readonly kind: string;
  readonly readyState: string;
  enabled: boolean;
  applyConstraints(constraints: RtcVideoConstraints): Promise<void>;
}

export interface RtcStream {
  getTracks(): RtcTrack[];
}

export interface RtcMediaDevices {
  getUserMedia(constraints: RtcStreamConstraints): Promise<RtcStream>;
  releaseStream(stream: RtcStream): void;
}

interface RtcSendParameters {
  encodings: { active?: boolean }[];
}

export interface RtcSender {
  readonly track: RtcTrack | null;
  replaceTrack(track: RtcTrack | null): Promise<void>;
  getParameters(): RtcSendParameters;
  setParameters(parameters: RtcSendParameters): Promise<void>;
}

interface RtcStatsEntry {
  type: string;
  kind?: string;
  packetsReceived?: number;
  packetsLost?: number;
  fractionLost?: number;
  /** In seconds. */
  roundTripTime?: number;
}

export interface RtcStatsReport {
  forEach(callback: (entry: RtcStatsEntry) => void): void;
}

export interface RtcPeerConnection {
  readonly connectionState: string;
  readonly localDescription: { sdp: string } | null;
  addTrack(track: RtcTrack, stream: RtcStream): RtcSender;
  addTransceiver(kind: 'video', init: { direction: 'recvonly' }): unknown;
  setLocalDescription(): Promise<void>;
  setRemoteDescription(description: { type: 'offer' | 'answer'; sdp: string }): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  restartIce(): void;
  getStats(): Promise<RtcStatsReport>;
  close(): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
  addEventListener(type: 'icecandidate', listener: (event: { candidate: Partial<IceCandidate> | null }) => void): void;
  addEventListener(type: 'track', listener: (event: { streams: readonly RtcStream[] }) => void): void;
}
