import { isInCall, reduceConnectionState, SECOND_MS, type ConnectionEvent, type RoomToken } from '@rolelight/domain';
import isEqual from 'fast-deep-equal';
import type { CoreServices } from '../../core/types';
import type { CallDevices, VideoRoom } from '../types';
import { CallSession, type SessionSnapshot } from './CallSession';
import { LocalMedia } from './LocalMedia';
import { RoomChannel } from './RoomChannel';
import { RoomStore } from './RoomStore';
import type { CallPlatform } from './types';

/** A room in which every participant has a connection to every other one. */
export class MeshVideoRoom implements VideoRoom {
  readonly getState: VideoRoom['getState'];
  readonly subscribe: VideoRoom['subscribe'];
  private readonly store: RoomStore;
  private readonly localMedia: LocalMedia;
  private channel: RoomChannel | null = null;
  private session: CallSession | null = null;
  private tickTimer: ReturnType<typeof setInterval> | undefined;
  private isForeground = true;

  constructor(
    private readonly services: Pick<CoreServices, 'firebase' | 'crashReporter' | 'getCurrentTime'>,
    private readonly platform: CallPlatform,
  ) {
    this.localMedia = new LocalMedia(platform.mediaDevices, () => this.handleLocalMediaChange());
    this.store = new RoomStore(this.localMedia.getState());
    this.getState = this.store.getState;
    this.subscribe = this.store.subscribe;
  }

  startPreview(devices: CallDevices): Promise<void> {
    return this.localMedia.open(devices);
  }

  join(roomName: string, token: RoomToken): void {
    if (!this.localMedia.getState().hasMicrophone) throw new Error('join requires a preview with an audio track');
    const onError = (error: unknown): void => this.services.crashReporter.reportError(error);
    this.closeSession();
    this.dispatch({ type: 'join' });
    this.tickTimer = setInterval(() => this.isForeground && this.dispatch({ type: 'tick' }), SECOND_MS);
    this.channel = new RoomChannel(this.services.firebase.firestore, { roomName, token }, onError);
    this.session = new CallSession({
      platform: this.platform,
      channel: this.channel,
      token,
      getLocalMedia: () => this.localMedia.getState(),
      onChange: (snapshot) => this.handleSessionChange(snapshot),
      onQualitySample: (isWeak) => this.handleQualitySample(isWeak),
      onAccessEnded: (reason) => this.dispatch({ type: 'access-ended', reason }),
      onError,
    });
  }

  leave(): void {
    this.dispatch({ type: 'leave' });
    // Only an explicit leave is announced. After a timeout the others must see a lost connection, not a departure.
    this.channel?.updatePresence({ isPresent: false });
    this.channel = null;
  }

  setMic(isOn: boolean): void {
    this.localMedia.updatePreferences({ isMicOn: isOn });
  }

  setCamera(isOn: boolean): void {
    this.localMedia.updatePreferences(isOn ? { isCameraOn: true, isAudioOnly: false } : { isCameraOn: false });
  }

  flip(): Promise<void> {
    return this.localMedia.flipCamera();
  }

  setAudioOnly(isAudioOnly: boolean): void {
    this.localMedia.updatePreferences({ isAudioOnly });
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.localMedia.updatePreferences({ isForeground });
    if (!isForeground) return;
    void this.localMedia.restoreEndedTracks();
    if (this.session) this.dispatch({ type: 'resume' });
  }

  private handleLocalMediaChange(): void {
    this.store.update('localMediaChanged', { localMedia: this.localMedia.getState() });
    this.session?.publishLocalMedia();
  }

  private handleSessionChange({ isSignallingConnected, participants, haveBothSidesJoined }: SessionSnapshot): void {
    this.store.update('participantsChanged', { participants, haveBothSidesJoined });
    const peerStatuses = participants.map(({ status }) => status);
    this.dispatch({ type: 'transport-changed', isSignallingConnected, peerStatuses });
  }

  private handleQualitySample(isConnectionWeak: boolean): void {
    if (isConnectionWeak !== this.getState().isConnectionWeak)
      this.store.update('qualityChanged', { isConnectionWeak });
  }

  private dispatch(event: ConnectionEvent): void {
    const now = this.services.getCurrentTime();
    const previous = this.getState();
    const connection = reduceConnectionState(previous.connection, event, now);
    if (!isInCall(connection)) {
      this.closeSession();
      this.localMedia.close();
    }
    if (isEqual(connection, previous.connection)) return;
    const connectedAt = previous.connectedAt ?? (connection.status === 'connected' ? now : null);
    this.store.update(connection.status, { connection, connectedAt });
  }

  private closeSession(): void {
    clearInterval(this.tickTimer);
    if (!this.session) return;
    this.session.close();
    this.session = null;
    this.store.update('participantsChanged', { participants: [], isConnectionWeak: false });
  }
}
