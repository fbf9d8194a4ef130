import { isConnectionWeak, QUALITY_SAMPLE_COUNT, SECOND_MS, type ConnectionStats } from '@rolelight/domain';
import type { Peer } from './types';

// WebRTC has no event for connection quality, so the statistics are sampled.
const SAMPLE_INTERVAL_MS = 2 * SECOND_MS;

/** Reports whether any connected peer has a weak connection. Returns the function that stops the monitor. */
export function monitorConnectionQuality(getPeers: () => Peer[], onSample: (isWeak: boolean) => void): () => void {
  const samplesByPeer = new WeakMap<Peer, ConnectionStats[]>();
  let isStopped = false;

  async function samplePeer(peer: Peer): Promise<boolean> {
    const samples = [...(samplesByPeer.get(peer) ?? []), await peer.getConnectionStats()].slice(-QUALITY_SAMPLE_COUNT);
    samplesByPeer.set(peer, samples);
    return isConnectionWeak(samples);
  }

  async function sampleConnectedPeers(): Promise<void> {
    const connectedPeers = getPeers().filter(({ status }) => status === 'connected');
    // Reading the statistics rejects when the peer closes meanwhile.
    const results = await Promise.allSettled(connectedPeers.map(samplePeer));
    if (!isStopped) onSample(results.some((result) => result.status === 'fulfilled' && result.value));
  }

  const timer = setInterval(() => void sampleConnectedPeers(), SAMPLE_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
  };
}
