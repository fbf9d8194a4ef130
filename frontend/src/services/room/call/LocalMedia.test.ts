import { LocalMedia } from './LocalMedia';

const BOTH_DEVICES = { microphone: true, camera: true };

function buildStream(kinds = ['audio', 'video']) {
  const tracks = kinds.map((kind) => ({ kind, readyState: 'live', enabled: true, applyConstraints: jest.fn() }));
  return { tracks, getTracks: () => tracks };
}

function createLocalMedia() {
  const mediaDevices = { getUserMedia: jest.fn(async () => buildStream()), releaseStream: jest.fn() };
  return { mediaDevices, localMedia: new LocalMedia(mediaDevices, () => {}) };
}

describe('LocalMedia', () => {
  it('releases a stream that opens after close', async () => {
    const { mediaDevices, localMedia } = createLocalMedia();
    mediaDevices.getUserMedia.mockImplementationOnce(async () => {
      localMedia.close();
      return buildStream();
    });

    await localMedia.open(BOTH_DEVICES);

    expect(mediaDevices.releaseStream).toHaveBeenCalledTimes(1);
  });

  it('opens the devices once for concurrent requests', async () => {
    const { mediaDevices, localMedia } = createLocalMedia();

    await Promise.all([localMedia.open(BOTH_DEVICES), localMedia.open(BOTH_DEVICES)]);

    expect(mediaDevices.getUserMedia).toHaveBeenCalledTimes(1);
  });

  it('reports no microphone when getUserMedia succeeds without an audio track', async () => {
    const { mediaDevices, localMedia } = createLocalMedia();
    mediaDevices.getUserMedia.mockResolvedValueOnce(buildStream(['video']));

    await localMedia.open(BOTH_DEVICES);

    expect(localMedia.getState().hasMicrophone).toBe(false);
  });

  it('reopens an ended camera and stays muted', async () => {
    const { localMedia } = createLocalMedia();
    await localMedia.open(BOTH_DEVICES);
    localMedia.updatePreferences({ isMicOn: false });
    localMedia.getState().stream.tracks[1].readyState = 'ended';

    await localMedia.restoreEndedTracks();

    expect(localMedia.getState()).toMatchObject({ isCameraOn: true, isMicOn: false });
  });

  it('repeats the dimensions when it flips the camera', async () => {
    const { localMedia } = createLocalMedia();
    await localMedia.open(BOTH_DEVICES);

    await localMedia.flipCamera();

    const videoTrack = localMedia.getState().stream.tracks[1];
    expect(videoTrack.applyConstraints).toHaveBeenCalledWith({
      facingMode: 'environment',
      width: 640,
      height: 480,
      frameRate: 24,
    });
  });
});
