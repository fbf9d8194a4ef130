import { SECOND_MS, type ConnectionStats } from '@rolelight/domain';
import type { RtcStatsReport } from './types';

/** `remote-inbound-rtp` is the peer's report on what this side sent. */
export function parseConnectionStats(report: RtcStatsReport): ConnectionStats {
  const stats: ConnectionStats = {
    receivedPacketCount: 0,
    lostPacketCount: 0,
    outboundLossRatio: 0,
    roundTripTimeMs: 0,
  };
  report.forEach(({ type, kind, packetsReceived = 0, packetsLost = 0, fractionLost = 0, roundTripTime = 0 }) => {
    if (type === 'inbound-rtp') {
      stats.receivedPacketCount += packetsReceived;
      stats.lostPacketCount += packetsLost;
    } else if (type === 'remote-inbound-rtp' && kind === 'audio') {
      // The video entry keeps its last values while no video is sent; audio flows even when muted.
      stats.outboundLossRatio = fractionLost;
      stats.roundTripTimeMs = roundTripTime * SECOND_MS;
    }
  });
  return stats;
}
