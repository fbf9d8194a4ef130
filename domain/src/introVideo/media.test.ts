import { buildMediaPublicId, getMediaOwnerId, mediaPublicIdSchema, signMediaUrlContract } from './media';

describe('mediaPublicId', () => {
  it('is built under the prefix of its owner', () => {
    expect(buildMediaPublicId('maya', 'video-1')).toBe('intro-videos/maya/video-1.mp4');
  });

  it('names its owner', () => {
    expect(getMediaOwnerId('intro-videos/maya/video-1.mp4')).toBe('maya');
  });

  it.each([
    'intro-videos/maya/../noor/video.mp4',
    'intro-videos/maya/%2e%2e.mp4',
    'intro-videos/maya/video.mp4?acl',
    'intro-videos/maya/page.html',
    'intro-videos/maya/',
    'backups/maya/video.mp4',
  ])('cannot be %s', (mediaPublicId) => {
    expect(mediaPublicIdSchema.safeParse(mediaPublicId).success).toBe(false);
  });
});

describe('an upload request', () => {
  it.each([
    [0, false],
    [100_000_000, true],
    [100_000_001, false],
  ])('with sizeBytes %i has validity %p', (sizeBytes, isValid) => {
    const request = { operation: 'upload', mediaPublicId: 'intro-videos/maya/video.mp4', sizeBytes };

    expect(signMediaUrlContract.requestSchema.safeParse(request).success).toBe(isValid);
  });
});
