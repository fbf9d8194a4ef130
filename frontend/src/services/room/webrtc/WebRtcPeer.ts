import { RECONNECT_TIMEOUT_MS, SECOND_MS, type ConnectionStats, type PeerStatus } from '@rolelight/domain';
import type { Peer, PeerOptions } from '../call/types';
import { Negotiator } from './Negotiator';
import { OutgoingMedia } from './OutgoingMedia';
import { parseConnectionStats } from './parseConnectionStats';
import type { RtcPeerConnection, RtcStream } from './types';

// An ICE restart is repeated early when it found no candidates, and late when its checks may still succeed.
const ICE_GATHERING_TIMEOUT_MS = 2 * SECOND_MS;
const ICE_CHECK_TIMEOUT_MS = 5 * SECOND_MS;
const FIRST_SIGNAL_TIMEOUT_MS = 10 * SECOND_MS;
// Longer than the room's timeout, so that losing the only peer ends in "connection lost" rather than "waiting".
const NEXT_SIGNAL_TIMEOUT_MS = RECONNECT_TIMEOUT_MS + 10 * SECOND_MS;

export class WebRtcPeer implements Peer {
  status: PeerStatus = 'connecting';
  remoteStream: RtcStream | null = null;
  private readonly negotiator: Negotiator;
  private readonly outgoingMedia: OutgoingMedia;
  private restartTimer: ReturnType<typeof setTimeout> | undefined;
  private signalTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(
    private readonly connection: RtcPeerConnection,
    private readonly options: PeerOptions,
  ) {
    const { channel, localStream, isOfferer, onError } = options;
    this.negotiator = new Negotiator({ connection, channel, onError, onRemoteNegotiation: () => this.handleSignal() });
    connection.addEventListener('connectionstatechange', () => this.handleConnectionStateChange());
    connection.addEventListener('track', ({ streams }) => {
      this.remoteStream = streams[0] ?? this.remoteStream;
    });
    this.outgoingMedia = new OutgoingMedia(connection, localStream, (error) => {
      if (!this.isClosed) onError(error);
    });
    this.startSignalTimer(FIRST_SIGNAL_TIMEOUT_MS);
    if (!isOfferer) return;
    // An answer cannot add a media section, so an offerer without a camera still has to offer one for video.
    if (!this.outgoingMedia.hasVideoSender()) connection.addTransceiver('video', { direction: 'recvonly' });
    this.negotiator.sendOffer();
  }

  setOutgoingMedia(stream: RtcStream, isVideoRequested: boolean): void {
    this.outgoingMedia.update({ stream, isVideoRequested });
  }

  async getConnectionStats(): Promise<ConnectionStats> {
    return parseConnectionStats(await this.connection.getStats());
  }

  close(): void {
    this.isClosed = true;
    this.clearTimers();
    this.negotiator.close();
    this.connection.close();
  }

  private handleConnectionStateChange(): void {
    if (this.isClosed) return;
    if (this.connection.connectionState === 'connected') {
      this.clearTimers();
      this.outgoingMedia.update({ isInterrupted: false });
      this.setStatus('connected');
    } else if (this.status === 'connected') {
      this.startSignalTimer(NEXT_SIGNAL_TIMEOUT_MS);
      this.scheduleIceRestart(0);
      this.outgoingMedia.update({ isInterrupted: true });
      this.setStatus('reconnecting');
    }
  }

  private handleSignal(): void {
    if (this.status === 'connected') return;
    this.startSignalTimer(NEXT_SIGNAL_TIMEOUT_MS);
    this.scheduleIceRestart(this.negotiator.hasCandidatePair() ? ICE_CHECK_TIMEOUT_MS : ICE_GATHERING_TIMEOUT_MS);
    if (this.status === 'unresponsive') this.setStatus('connecting');
  }

  private scheduleIceRestart(delayMs: number): void {
    clearTimeout(this.restartTimer);
    if (this.options.isOfferer) this.restartTimer = setTimeout(() => this.negotiator.sendOffer(), delayMs);
  }

  private startSignalTimer(timeoutMs: number): void {
    clearTimeout(this.signalTimer);
    this.signalTimer = setTimeout(() => this.setStatus('unresponsive'), timeoutMs);
  }

  private clearTimers(): void {
    clearTimeout(this.restartTimer);
    clearTimeout(this.signalTimer);
  }

  private setStatus(status: PeerStatus): void {
    this.status = status;
    this.options.onChange();
  }
}
