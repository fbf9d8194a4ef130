import type { RtcPeerConnection, RtcSender, RtcStream } from './types';

interface OutgoingMediaState {
  stream: RtcStream;
  isVideoRequested: boolean;
  /** Resuming the encoder produces a key frame at once. Otherwise the peer asks for one only after 3 s. */
  isInterrupted: boolean;
}

/** Keeps the senders of one peer connection in step with the local stream. No change needs a new offer. */
export class OutgoingMedia {
  private readonly sendersByKind = new Map<string, RtcSender>();
  private state: OutgoingMediaState;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    connection: RtcPeerConnection,
    stream: RtcStream,
    private readonly onError: (error: unknown) => void,
  ) {
    this.state = { stream, isVideoRequested: true, isInterrupted: false };
    for (const track of stream.getTracks()) this.sendersByKind.set(track.kind, connection.addTrack(track, stream));
  }

  hasVideoSender(): boolean {
    return this.sendersByKind.has('video');
  }

  update(changes: Partial<OutgoingMediaState>): void {
    this.state = { ...this.state, ...changes };
    // setParameters rejects when calls overlap.
    this.lastOperation = this.lastOperation
      .then(() => this.applyTracks())
      .then(() => this.applyVideoActivity())
      .catch(this.onError);
  }

  private async applyTracks(): Promise<void> {
    for (const track of this.state.stream.getTracks()) {
      const sender = this.sendersByKind.get(track.kind);
      if (sender && sender.track !== track) await sender.replaceTrack(track);
    }
  }

  private async applyVideoActivity(): Promise<void> {
    const sender = this.sendersByKind.get('video');
    if (!sender) return;
    const isActive = this.state.isVideoRequested && !this.state.isInterrupted;
    const parameters = sender.getParameters();
    const [encoding] = parameters.encodings;
    if (!encoding || encoding.active === isActive) return;
    encoding.active = isActive;
    await sender.setParameters(parameters);
  }
}
