import { isConnectionWeak, type ConnectionStats } from './connectionQuality';

function buildSamples(lostPacketCounts: number[], overrides: Partial<ConnectionStats> = {}) {
  return lostPacketCounts.map((lostPacketCount, index) => ({
    receivedPacketCount: index * 100,
    lostPacketCount,
    outboundLossRatio: 0,
    roundTripTimeMs: 50,
    ...overrides,
  }));
}

describe('isConnectionWeak', () => {
  it.each([
    ['sustained inbound loss', buildSamples([0, 20, 40]), true],
    ['sustained outbound loss', buildSamples([0, 0, 0], { outboundLossRatio: 0.2 }), true],
    ['a sustained round trip of 900 ms', buildSamples([0, 0, 0], { roundTripTimeMs: 900 }), true],
    ['one burst of loss', buildSamples([0, 0, 40]), false],
    ['loss that has stopped', buildSamples([0, 20, 40, 40]), false],
    ['too few samples', buildSamples([0, 40]), false],
  ])('judges %s', (_name, samples, expected) => {
    expect(isConnectionWeak(samples)).toBe(expected);
  });
});
