import type { CallDevices, LocalMediaState } from '../types';
import type { RtcMediaDevices, RtcStream, RtcTrack, RtcVideoConstraints } from '../webrtc/types';

// Each interviewer gets a separately encoded copy, so the size is one that a phone can encode three times.
const VIDEO_FORMAT = { width: 640, height: 480, frameRate: 24 };

interface MediaPreferences {
  isMicOn: boolean;
  isCameraOn: boolean;
  isAudioOnly: boolean;
  isForeground: boolean;
}

function getVideoConstraints(isFrontCamera: boolean): RtcVideoConstraints {
  return { ...VIDEO_FORMAT, facingMode: isFrontCamera ? 'user' : 'environment' };
}

/** Owns the camera and microphone. The preferences outlive the stream, so they survive a rejoin. */
export class LocalMedia {
  private preferences: MediaPreferences = { isMicOn: true, isCameraOn: true, isAudioOnly: false, isForeground: true };
  private isFrontCamera = true;
  private stream: RtcStream | null = null;
  private requestedDevices: CallDevices | null = null;
  private lastOperation: Promise<void> = Promise.resolve();

  constructor(
    private readonly mediaDevices: RtcMediaDevices,
    private readonly onChange: () => void,
  ) {}

  /** Read from the tracks, so that the controls cannot disagree with what is sent. */
  getState(): LocalMediaState {
    const audioTrack = this.findLiveTrack('audio');
    const videoTrack = this.findLiveTrack('video');
    return {
      stream: this.stream,
      hasMicrophone: audioTrack !== undefined,
      hasCamera: videoTrack !== undefined,
      isMicOn: audioTrack?.enabled ?? false,
      isCameraOn: videoTrack?.enabled ?? false,
      isFrontCamera: this.isFrontCamera,
      isAudioOnly: this.preferences.isAudioOnly,
    };
  }

  open(devices: CallDevices): Promise<void> {
    this.requestedDevices = devices;
    // A camera can be opened only once at a time.
    this.lastOperation = this.lastOperation.then(() => this.openRequestedDevices());
    return this.lastOperation;
  }

  /** Reopens the stream if the system ended a track, for example because another app took the camera. */
  async restoreEndedTracks(): Promise<void> {
    const tracks = this.stream?.getTracks() ?? [];
    if (tracks.every(({ readyState }) => readyState === 'live')) return;
    const kinds = tracks.map(({ kind }) => kind);
    await this.open({ microphone: kinds.includes('audio'), camera: kinds.includes('video') });
  }

  close(): void {
    this.requestedDevices = null;
    this.releaseStream();
    this.onChange();
  }

  updatePreferences(changes: Partial<MediaPreferences>): void {
    this.preferences = { ...this.preferences, ...changes };
    this.applyPreferences();
  }

  async flipCamera(): Promise<void> {
    const isFrontCamera = !this.isFrontCamera;
    await this.findLiveTrack('video')?.applyConstraints(getVideoConstraints(isFrontCamera));
    this.isFrontCamera = isFrontCamera;
    this.onChange();
  }

  private async openRequestedDevices(): Promise<void> {
    const devices = this.requestedDevices;
    const { hasMicrophone, hasCamera } = this.getState();
    if (!devices || (devices.microphone === hasMicrophone && devices.camera === hasCamera)) return;
    this.releaseStream();
    this.stream = await this.acquireStream(devices);
    const wasClosedMeanwhile = this.requestedDevices === null;
    if (wasClosedMeanwhile) this.releaseStream();
    this.applyPreferences();
  }

  private async acquireStream({ microphone, camera }: CallDevices): Promise<RtcStream | null> {
    if (!microphone && !camera) return null;
    try {
      const video = camera && getVideoConstraints(this.isFrontCamera);
      return await this.mediaDevices.getUserMedia({ audio: microphone, video });
    } catch {
      // A missing or busy camera fails the whole request, but the call works without it.
      return camera ? this.acquireStream({ microphone, camera: false }) : null;
    }
  }

  private applyPreferences(): void {
    const { isMicOn, isCameraOn, isAudioOnly, isForeground } = this.preferences;
    for (const track of this.stream?.getTracks() ?? []) {
      track.enabled = track.kind === 'audio' ? isMicOn : isCameraOn && isForeground && !isAudioOnly;
    }
    this.onChange();
  }

  private releaseStream(): void {
    if (this.stream) this.mediaDevices.releaseStream(this.stream);
    this.stream = null;
  }

  private findLiveTrack(kind: 'audio' | 'video'): RtcTrack | undefined {
    return this.stream?.getTracks().find((track) => track.kind === kind && track.readyState === 'live');
  }
}
