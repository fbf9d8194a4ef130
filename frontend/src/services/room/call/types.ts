import type { ConnectionStats, IceConfiguration, Negotiation, PeerStatus } from '@rolelight/domain';
import type { RtcMediaDevices, RtcStream } from '../webrtc/types';

/** Carries negotiations between two sessions. Only the latest one in each direction is delivered reliably. */
export interface PeerChannel {
  send(negotiation: Negotiation): void;
  subscribe(listener: (negotiation: Negotiation) => void): () => void;
}

export interface PeerOptions {
  isOfferer: boolean;
  configuration: IceConfiguration & { bundlePolicy: 'max-bundle' };
  localStream: RtcStream;
  channel: PeerChannel;
  /** Called after `status` changes; never synchronously from the constructor or after `close`. */
  onChange(): void;
  onError(error: unknown): void;
}

/** The media connection to one other participant. */
export interface Peer {
  readonly status: PeerStatus;
  readonly remoteStream: RtcStream | null;
  setOutgoingMedia(stream: RtcStream, isVideoRequested: boolean): void;
  getConnectionStats(): Promise<ConnectionStats>;
  close(): void;
}

export interface CallPlatform {
  mediaDevices: RtcMediaDevices;
  createPeer(options: PeerOptions): Peer;
  /** Routes sound for a call and keeps the screen awake. Returns the function that undoes both. */
  enterCallMode?(): () => void;
}
