import type { LocalMediaState, VideoRoomEvent, VideoRoomState } from '../types';

/** Holds the room's state as immutable snapshots and tells listeners which event changed it. */
export class RoomStore {
  private readonly listeners = new Set<(event: VideoRoomEvent) => void>();
  private state: VideoRoomState;

  constructor(localMedia: LocalMediaState) {
    this.state = {
      connection: { status: 'idle' },
      localMedia,
      participants: [],
      isConnectionWeak: false,
      haveBothSidesJoined: false,
      connectedAt: null,
    };
  }

  readonly getState = (): VideoRoomState => this.state;

  readonly subscribe = (listener: (event: VideoRoomEvent) => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  update(event: VideoRoomEvent, changes: Partial<VideoRoomState>): void {
    this.state = { ...this.state, ...changes };
    this.listeners.forEach((listener) => listener(event));
  }
}
