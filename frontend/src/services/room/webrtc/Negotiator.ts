import { MAX_ICE_CANDIDATE_COUNT, type IceCandidate, type Negotiation } from '@rolelight/domain';
import type { PeerChannel } from '../call/types';
import type { RtcPeerConnection } from './types';

// ICE candidates arrive in bursts; this delay puts a burst into one write.
const SEND_DELAY_MS = 30;

interface NegotiatorOptions {
  connection: RtcPeerConnection;
  channel: PeerChannel;
  /** Called after a remote negotiation was applied. */
  onRemoteNegotiation(): void;
  onError(error: unknown): void;
}

/** Exchanges descriptions and ICE candidates for one peer connection, one operation at a time. */
export class Negotiator {
  private readonly unsubscribe: () => void;
  private local: Negotiation | null = null;
  private remote: Negotiation | null = null;
  private lastOperation: Promise<void> = Promise.resolve();
  private sendTimer: ReturnType<typeof setTimeout> | undefined;
  private isClosed = false;

  constructor(private readonly options: NegotiatorOptions) {
    this.unsubscribe = options.channel.subscribe((remote) => this.enqueue(() => this.applyRemote(remote)));
    options.connection.addEventListener('icecandidate', (event) => {
      const { candidate, sdpMid = null, sdpMLineIndex = null } = event.candidate ?? {};
      if (candidate) this.enqueue(() => this.addLocalCandidate({ candidate, sdpMid, sdpMLineIndex }));
    });
  }

  /** Whether the current revision has anything for ICE to check. */
  hasCandidatePair(): boolean {
    return Boolean(this.local?.iceCandidates.length && this.remote?.iceCandidates.length);
  }

  /** Sends the first offer, or an ICE restart. */
  sendOffer(): void {
    this.enqueue(async () => {
      // An unanswered offer is still in transit. Replacing it would starve a slow signalling connection.
      if (this.local?.revision !== this.remote?.revision) return;
      if (this.local) this.options.connection.restartIce();
      await this.createLocalDescription('offer', (this.local?.revision ?? 0) + 1);
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.sendTimer);
    this.unsubscribe();
  }

  private async applyRemote(remote: Negotiation): Promise<void> {
    const { connection, onRemoteNegotiation, onError } = this.options;
    if (remote.revision < (this.local?.revision ?? 0)) return;
    const previous = remote.revision === this.remote?.revision ? this.remote : null;
    if (!previous) {
      await connection.setRemoteDescription({ type: remote.type, sdp: remote.sdp });
      if (remote.type === 'offer') await this.createLocalDescription('answer', remote.revision);
    }
    this.remote = remote;
    for (const candidate of remote.iceCandidates.slice(previous?.iceCandidates.length)) {
      await connection.addIceCandidate(candidate).catch(onError);
    }
    if (!this.isClosed) onRemoteNegotiation();
  }

  private async createLocalDescription(type: Negotiation['type'], revision: number): Promise<void> {
    const { connection } = this.options;
    await connection.setLocalDescription();
    if (!connection.localDescription) throw new Error(`localDescription is null after creating ${type} ${revision}`);
    this.scheduleSend({ revision, type, sdp: connection.localDescription.sdp, iceCandidates: [] });
  }

  private addLocalCandidate(candidate: IceCandidate): void {
    if (!this.local || this.local.iceCandidates.length >= MAX_ICE_CANDIDATE_COUNT) return;
    this.scheduleSend({ ...this.local, iceCandidates: [...this.local.iceCandidates, candidate] });
  }

  private scheduleSend(negotiation: Negotiation): void {
    this.local = negotiation;
    clearTimeout(this.sendTimer);
    if (!this.isClosed) this.sendTimer = setTimeout(() => this.options.channel.send(negotiation), SEND_DELAY_MS);
  }

  private enqueue(operation: () => Promise<void> | void): void {
    this.lastOperation = this.lastOperation
      .then(() => (this.isClosed ? undefined : operation()))
      .catch((error: unknown) => {
        // Closing the connection rejects the operation in progress.
        if (!this.isClosed) this.options.onError(error);
      });
  }
}
