import { haveBothRolesConnected, isOfferer, type RoomParticipant, type RoomToken } from '@rolelight/domain';
import type { LocalMediaState, RemoteParticipant } from '../types';
import type { RtcStream } from '../webrtc/types';
import { LostPeerTracker } from './LostPeerTracker';
import { monitorConnectionQuality } from './monitorConnectionQuality';
import type { RoomChannel } from './RoomChannel';
import { runCleanups } from './runCleanups';
import type { CallPlatform, Peer } from './types';
import { watchAdmission } from './watchAdmission';

export interface SessionSnapshot {
  isSignallingConnected: boolean;
  participants: RemoteParticipant[];
  haveBothSidesJoined: boolean;
}

interface CallSessionOptions {
  platform: CallPlatform;
  channel: RoomChannel;
  token: RoomToken;
  getLocalMedia(): LocalMediaState;
  onChange(snapshot: SessionSnapshot): void;
  onQualitySample(isWeak: boolean): void;
  onAccessEnded(reason: 'replaced' | 'closed'): void;
  onError(error: unknown): void;
}

/** One admission to a room: keeps one peer for the current session of each other participant. */
export class CallSession {
  private readonly peersBySessionId = new Map<string, Peer>();
  private readonly lostPeerTracker: LostPeerTracker;
  private readonly cleanups: (() => void)[];
  private records: RoomParticipant[] = [];
  private isSignallingConnected = false;
  private hasRecordedConnection = false;

  constructor(private readonly options: CallSessionOptions) {
    this.lostPeerTracker = new LostPeerTracker((lostSessionIds) => options.channel.reportLostPeers(lostSessionIds));
    this.cleanups = [
      watchAdmission(options.channel, options.token, {
        onParticipants: (records) => this.handleParticipants(records),
        onOffline: () => this.handleOffline(),
        onAccessEnded: options.onAccessEnded,
      }),
      monitorConnectionQuality(() => [...this.peersBySessionId.values()], options.onQualitySample),
      () => this.lostPeerTracker.close(),
    ];
    if (options.platform.enterCallMode) this.cleanups.push(options.platform.enterCallMode());
    this.publishLocalMedia();
  }

  publishLocalMedia(): void {
    const { isMicOn, isCameraOn, isAudioOnly } = this.options.getLocalMedia();
    this.options.channel.updatePresence({ isMicOn, isCameraOn, isAudioOnly });
    this.updatePeers();
  }

  close(): void {
    const peerCleanups = [...this.peersBySessionId.values()].map((peer) => () => peer.close());
    runCleanups([...peerCleanups, ...this.cleanups], this.options.onError);
  }

  private handleParticipants(records: RoomParticipant[]): void {
    this.records = records;
    this.isSignallingConnected = true;
    this.closeDepartedPeers();
    this.updatePeers();
    this.emitSnapshot();
  }

  private handleOffline(): void {
    this.isSignallingConnected = false;
    this.emitSnapshot();
  }

  private getRemoteRecords(): RoomParticipant[] {
    return this.records.filter(({ id, isPresent }) => isPresent && id !== this.options.token.uid);
  }

  private closeDepartedPeers(): void {
    const presentSessionIds = this.getRemoteRecords().map(({ sessionId }) => sessionId);
    for (const [sessionId, peer] of this.peersBySessionId) {
      if (presentSessionIds.includes(sessionId)) continue;
      this.peersBySessionId.delete(sessionId);
      this.lostPeerTracker.removeSession(sessionId);
      peer.close();
    }
  }

  private updatePeers(): void {
    const { stream } = this.options.getLocalMedia();
    const localRecord = this.records.find(({ id }) => id === this.options.token.uid);
    if (!stream || !localRecord) return;
    for (const record of this.getRemoteRecords()) {
      const peer = this.peersBySessionId.get(record.sessionId) ?? this.addPeer(localRecord, record, stream);
      peer.setOutgoingMedia(stream, !record.isAudioOnly);
    }
  }

  private addPeer(localRecord: RoomParticipant, remoteRecord: RoomParticipant, localStream: RtcStream): Peer {
    const { platform, channel, token, onError } = this.options;
    const peer = platform.createPeer({
      isOfferer: isOfferer(localRecord, remoteRecord),
      configuration: { ...token.iceConfiguration, bundlePolicy: 'max-bundle' },
      localStream,
      channel: channel.createPeerChannel(remoteRecord),
      onChange: () => this.handlePeerChange(remoteRecord.sessionId, peer),
      onError,
    });
    this.peersBySessionId.set(remoteRecord.sessionId, peer);
    this.lostPeerTracker.startTimeout(remoteRecord.sessionId);
    return peer;
  }

  private handlePeerChange(sessionId: string, peer: Peer): void {
    if (peer.status === 'connected') {
      this.lostPeerTracker.removeSession(sessionId);
    } else {
      this.lostPeerTracker.startTimeout(sessionId);
    }
    if (peer.status === 'connected' && !this.hasRecordedConnection) {
      this.hasRecordedConnection = true;
      this.options.channel.updatePresence({ hasConnected: true });
    }
    this.emitSnapshot();
  }

  private emitSnapshot(): void {
    const participants = this.getRemoteRecords().flatMap(({ id, sessionId, displayName, isMicOn, isCameraOn }) => {
      const peer = this.peersBySessionId.get(sessionId);
      if (!peer || peer.status === 'unresponsive') return [];
      return [{ id, displayName, isMicOn, isCameraOn, status: peer.status, stream: peer.remoteStream }];
    });
    this.options.onChange({
      isSignallingConnected: this.isSignallingConnected,
      participants,
      haveBothSidesJoined: haveBothRolesConnected(this.records),
    });
  }
}
