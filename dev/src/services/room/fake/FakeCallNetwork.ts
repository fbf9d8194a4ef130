import type { ConnectionStats, PeerStatus } from '@rolelight/domain';
import type { Peer, PeerOptions } from '@rolelight/frontend/src/services/room/call/types';
import { FakeStream } from './FakeStream';

const NORMAL_ROUND_TRIP_TIME_MS = 40;
const WEAK_ROUND_TRIP_TIME_MS = 1500;

/** Simulates the media path between participants. Admission and presence still go through the emulators. */
export class FakeCallNetwork {
  isWeak = false;
  private isAvailable = true;
  private readonly listeners = new Set<() => void>();

  setAvailable(isAvailable: boolean): void {
    this.isAvailable = isAvailable;
    this.listeners.forEach((listener) => listener());
  }

  createPeer({ onChange }: PeerOptions): Peer {
    const getStatus = (): PeerStatus => (this.isAvailable ? 'connected' : 'reconnecting');
    const firstChangeTimer = setTimeout(onChange);
    this.listeners.add(onChange);
    return {
      get status(): PeerStatus {
        return getStatus();
      },
      remoteStream: new FakeStream('remote', ['audio', 'video']),
      setOutgoingMedia: () => undefined,
      getConnectionStats: () => Promise.resolve(this.getConnectionStats()),
      close: () => {
        clearTimeout(firstChangeTimer);
        this.listeners.delete(onChange);
      },
    };
  }

  private getConnectionStats(): ConnectionStats {
    const roundTripTimeMs = this.isWeak ? WEAK_ROUND_TRIP_TIME_MS : NORMAL_ROUND_TRIP_TIME_MS;
    return { receivedPacketCount: 0, lostPacketCount: 0, outboundLossRatio: 0, roundTripTimeMs };
  }
}
