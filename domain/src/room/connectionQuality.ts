const MAX_PACKET_LOSS_RATIO = 0.08;
const MAX_ROUND_TRIP_TIME_MS = 700;

/** A sample of one peer connection. The packet counts are cumulative. */
export interface ConnectionStats {
  receivedPacketCount: number;
  lostPacketCount: number;
  /** The share of sent packets that the peer last reported as lost. */
  outboundLossRatio: number;
  roundTripTimeMs: number;
}

/** Three samples span two intervals, so a single burst of loss raises no warning. */
export const QUALITY_SAMPLE_COUNT = 3;

function isIntervalDegraded(previous: ConnectionStats, current: ConnectionStats): boolean {
  const lostCount = current.lostPacketCount - previous.lostPacketCount;
  const expectedCount = lostCount + current.receivedPacketCount - previous.receivedPacketCount;
  const inboundLossRatio = expectedCount > 0 ? lostCount / expectedCount : 0;
  return (
    Math.max(inboundLossRatio, current.outboundLossRatio) > MAX_PACKET_LOSS_RATIO ||
    current.roundTripTimeMs > MAX_ROUND_TRIP_TIME_MS
  );
}

/** `samples` are ordered oldest first. */
export function isConnectionWeak(samples: readonly ConnectionStats[]): boolean {
  const [first, second, third] = samples.slice(-QUALITY_SAMPLE_COUNT);
  if (!first || !second || !third) return false;
  return isIntervalDegraded(first, second) && isIntervalDegraded(second, third);
}
