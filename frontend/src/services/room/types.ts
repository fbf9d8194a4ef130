import type { ConnectionState, PeerStatus, RoomToken } from '@rolelight/domain';
import type { ComponentType } from 'react';
import type { RtcStream } from './webrtc/types';

export interface CallDevices {
  microphone: boolean;
  camera: boolean;
}

export interface LocalMediaState {
  stream: RtcStream | null;
  hasMicrophone: boolean;
  hasCamera: boolean;
  isMicOn: boolean;
  isCameraOn: boolean;
  isFrontCamera: boolean;
  isAudioOnly: boolean;
}

export interface RemoteParticipant {
  id: string;
  displayName: string;
  status: PeerStatus;
  stream: RtcStream | null;
  isMicOn: boolean;
  isCameraOn: boolean;
}

export interface VideoRoomState {
  connection: ConnectionState;
  localMedia: LocalMediaState;
  participants: RemoteParticipant[];
  isConnectionWeak: boolean;
  haveBothSidesJoined: boolean;
  /** The device time of the first connected peer. A rejoin keeps it. */
  connectedAt: number | null;
}

/** Each connection status, such as `reconnecting` or `disconnected`, is emitted when the room enters it. */
export type VideoRoomEvent = ConnectionState['status'] | 'participantsChanged' | 'localMediaChanged' | 'qualityChanged';

export interface VideoRoom {
  getState(): VideoRoomState;
  /** Returns the unsubscribe function. */
  subscribe(listener: (event: VideoRoomEvent) => void): () => void;
  /** Opens `devices`. A device that fails to open shows in `localMedia`; the promise does not reject. */
  startPreview(devices: CallDevices): Promise<void>;
  /** Requires a preview with a microphone. Progress and failure are reported through events. */
  join(roomName: string, token: RoomToken): void;
  /** Ends the call or preview and releases the devices. The mute and camera choices are kept. */
  leave(): void;
  setMic(isOn: boolean): void;
  /** Turning the camera on also ends audio-only mode. */
  setCamera(isOn: boolean): void;
  flip(): Promise<void>;
  /** Stops or resumes video in both directions. */
  setAudioOnly(isAudioOnly: boolean): void;
  /** In the background the camera and the reconnection timeout are paused. */
  setForeground(isForeground: boolean): void;
}

/** Both methods resolve with the devices that the app may use. */
export interface CallPermissions {
  check(): Promise<CallDevices>;
  /** Shows the system prompt for each permission that can still be requested. */
  request(): Promise<CallDevices>;
}

export interface CallVideoViewProps {
  stream: RtcStream;
  isMirrored: boolean;
  /** Set for a view that is drawn on top of another video. */
  isOverlay: boolean;
}

export interface RoomServices {
  createVideoRoom(): VideoRoom;
  callPermissions: CallPermissions;
  /** Fills its parent. */
  CallVideoView: ComponentType<CallVideoViewProps>;
}
