import type { Page } from '@playwright/test';

declare global {
  interface Window {
    mediaProbe: {
      connections: RTCPeerConnection[];
      localStreams: MediaStream[];
      clickedAt: number;
      remoteFrameShownAt: number;
    };
  }
}

/** Records what the page does with the browser's media APIs, without changing it. */
export async function installMediaProbe(page: Page) {
  await page.addInitScript(() => {
    const probe: Window['mediaProbe'] = { connections: [], localStreams: [], clickedAt: 0, remoteFrameShownAt: 0 };
    window.mediaProbe = probe;
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super(configuration);
        probe.connections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      const stream = await getUserMedia(constraints);
      probe.localStreams.push(stream);
      return stream;
    };
    const recordFirstFrame = ({ target }: Event) => {
      const { srcObject } = target as HTMLVideoElement;
      if (!probe.localStreams.some((stream) => stream === srcObject)) probe.remoteFrameShownAt = Date.now();
    };
    window.addEventListener('click', () => (probe.clickedAt = Date.now()), { capture: true });
    window.addEventListener('loadeddata', recordFirstFrame, { capture: true });
  });
}

function readInboundTotals(page: Page) {
  return page.evaluate(() => {
    const openConnections = window.mediaProbe.connections.filter(({ connectionState }) => connectionState !== 'closed');
    return Promise.all(
      openConnections.map(async (connection) => {
        const totals = { frameCount: 0, audioPacketCount: 0, audioEnergy: 0 };
        (await connection.getStats()).forEach(
          ({ type, kind, framesDecoded = 0, packetsReceived, totalAudioEnergy = 0 }) => {
            if (type !== 'inbound-rtp') return;
            totals.frameCount += framesDecoded;
            totals.audioEnergy += totalAudioEnergy;
            if (kind === 'audio') totals.audioPacketCount += packetsReceived;
          },
        );
        return totals;
      }),
    );
  });
}

// Chromium's fake microphone beeps once a second.
const SAMPLE_DURATION_MS = 1500;
const MAX_SILENT_ENERGY = 1e-6;

/** Returns what arrives from each peer, such as `video and sound` or `no video and silence`. */
export async function sampleIncomingMedia(page: Page) {
  const startTotals = await readInboundTotals(page);
  await page.waitForTimeout(SAMPLE_DURATION_MS);
  return (await readInboundTotals(page)).map((end, index) => {
    const start = startTotals[index] ?? end;
    const video = end.frameCount > start.frameCount ? 'video' : 'no video';
    if (end.audioPacketCount === start.audioPacketCount) return `${video} and no audio`;
    return `${video} and ${end.audioEnergy - start.audioEnergy > MAX_SILENT_ENERGY ? 'sound' : 'silence'}`;
  });
}

/** Returns the tracks that still hold a device, such as `audio off`. */
export function listOpenTracks(page: Page) {
  return page.evaluate(() =>
    window.mediaProbe.localStreams
      .flatMap((stream) => stream.getTracks())
      .filter(({ readyState }) => readyState === 'live')
      .map(({ kind, enabled }) => `${kind} ${enabled ? 'on' : 'off'}`),
  );
}
