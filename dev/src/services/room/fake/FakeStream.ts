import type { RtcStream, RtcTrack } from '@rolelight/frontend/src/services/room/webrtc/types';

export class FakeStream implements RtcStream {
  private readonly tracks: RtcTrack[];

  constructor(
    readonly source: 'local' | 'remote',
    kinds: string[],
  ) {
    this.tracks = kinds.map((kind) => ({
      kind,
      readyState: 'live',
      enabled: true,
      applyConstraints: () => Promise.resolve(),
    }));
  }

  getTracks(): RtcTrack[] {
    return this.tracks;
  }
}

export function isLocalFakeStream(stream: RtcStream): boolean {
  return stream instanceof FakeStream && stream.source === 'local';
}
