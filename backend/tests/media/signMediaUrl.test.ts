import {
  createApplication,
  createCandidate,
  createCompanyUser,
  createIntroVideo,
  createJob,
  getAdminFirestore,
} from '@rolelight/dev/src/fixtures';
import { buildMediaPublicId, MINUTE_MS, type ApplicationStatus } from '@rolelight/domain';
import type { Bucket, StoredObject } from '../../src/media/bucket';
import { deleteAccountMedia } from '../../src/media/deleteAccountMedia';
import { signMediaRequest } from '../../src/media/signMediaRequest';
import { connectClient, getRefusalReason } from '../support/callables';

async function callSignMediaUrl(user, request) {
  return (await connectClient(user)).callFunction('signMediaUrl', { sizeBytes: 1000, ...request });
}

async function createApplicant(status: ApplicationStatus) {
  const [candidate, job] = await Promise.all([createCandidate(), createJob()]);
  await createApplication(candidate, job, { status });
  const { mediaPublicId } = await createIntroVideo(candidate);
  return { candidate, mediaPublicId, companyUser: await createCompanyUser(job.companyId) };
}

// e2e/intro-video-storage.spec.ts runs the uploads against a real storage server.
function createMemoryBucket(initialObjects: StoredObject[] = []): Bucket {
  let objects = initialObjects;
  return {
    signRequest: async (key) => ({ url: key, headers: {} }),
    listObjects: async () => objects,
    async deleteObjects(deletedObjects) {
      objects = objects.filter((object) => !deletedObjects.includes(object));
    },
  };
}

function signUpload(uid: string, videoId: string, { now = 0, bucket = createMemoryBucket() } = {}) {
  const context = { firestore: getAdminFirestore(), caller: { uid, companyId: null, signedInAt: 0 }, now };
  const mediaPublicId = buildMediaPublicId(uid, videoId);
  return signMediaRequest(context, bucket, { operation: 'upload', mediaPublicId, sizeBytes: 1000 });
}

async function createCandidateAtUploadLimit() {
  const { uid } = await createCandidate();
  for (const videoId of ['1', '2', '3', '4', '5']) await signUpload(uid, videoId);
  return uid;
}

describe('access to a stored video', () => {
  it('gives the owner a playback URL that expires in 10 minutes', async () => {
    const candidate = await createCandidate();
    const { mediaPublicId } = await createIntroVideo(candidate);

    const { url } = await callSignMediaUrl(candidate, { operation: 'play', mediaPublicId });

    expect(new URL(url).searchParams.get('X-Amz-Expires')).toBe('600');
  });

  it('is refused to a signed-out user', async () => {
    const call = callSignMediaUrl(undefined, { operation: 'play', mediaPublicId: 'intro-videos/maya/video.mp4' });

    expect(await getRefusalReason(call)).toBe('unauthenticated');
  });

  it.each(['upload', 'play', 'delete'])('refuses %s to another candidate', async (operation) => {
    const { mediaPublicId } = await createIntroVideo(await createCandidate());

    const call = callSignMediaUrl(await createCandidate(), { operation, mediaPublicId });

    expect(await getRefusalReason(call)).toBe('media-access-denied');
  });

  it.each([
    ['interested', null],
    ['withdrawn', 'media-access-denied'],
    ['rejected', 'media-access-denied'],
  ] as const)('answers playback by a company whose application is %s with refusal %p', async (status, reason) => {
    const { companyUser, mediaPublicId } = await createApplicant(status);

    const call = callSignMediaUrl(companyUser, { operation: 'play', mediaPublicId });

    expect(await getRefusalReason(call)).toBe(reason);
  });

  it.each(['upload', 'delete'])('refuses %s to a company with an active application', async (operation) => {
    const { companyUser, mediaPublicId } = await createApplicant('interested');

    const call = callSignMediaUrl(companyUser, { operation, mediaPublicId });

    expect(await getRefusalReason(call)).toBe('media-access-denied');
  });

  it('refuses a company the playback of a replaced video', async () => {
    const { candidate, companyUser, mediaPublicId } = await createApplicant('interested');
    await createIntroVideo(candidate);

    const call = callSignMediaUrl(companyUser, { operation: 'play', mediaPublicId });

    expect(await getRefusalReason(call)).toBe('media-access-denied');
  });
});

describe('the files of one account', () => {
  it('get 5 upload URLs from 8 concurrent requests', async () => {
    const { uid } = await createCandidate();

    const results = await Promise.allSettled(Array.from({ length: 8 }, (_, index) => signUpload(uid, `${index}`)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(5);
  });

  it('get no sixth upload URL while five are valid', async () => {
    const uid = await createCandidateAtUploadLimit();

    expect(await getRefusalReason(signUpload(uid, '6'))).toBe('too-many-uploads');
  });

  it('can be retried at the limit', async () => {
    const uid = await createCandidateAtUploadLimit();

    expect(await getRefusalReason(signUpload(uid, '5'))).toBeNull();
  });

  it('get a further upload URL once the earlier ones have expired', async () => {
    const uid = await createCandidateAtUploadLimit();

    expect(await getRefusalReason(signUpload(uid, '6', { now: 2 * MINUTE_MS }))).toBeNull();
  });

  it('are reduced to the published one and the 3 newest before an upload', async () => {
    const candidate = await createCandidate();
    const { mediaPublicId } = await createIntroVideo(candidate);
    const keys = [mediaPublicId, 'second', 'third', 'fourth', 'fifth', 'sixth'];
    const bucket = createMemoryBucket(keys.map((key, index) => ({ key, modifiedAt: index })));

    await signUpload(candidate.uid, 'seventh', { bucket });

    expect((await bucket.listObjects('')).map(({ key }) => key)).toEqual([mediaPublicId, 'fourth', 'fifth', 'sixth']);
  });
});

describe('deleteAccountMedia without storage settings', () => {
  beforeEach(() => jest.replaceProperty(process, 'env', { ...process.env, MEDIA_BUCKET_URL: '' }));
  afterEach(() => jest.restoreAllMocks());

  it('succeeds for an account that never had an upload URL', async () => {
    const { uid } = await createCandidate();

    await expect(deleteAccountMedia(uid)).resolves.toBeUndefined();
  });

  it('names the missing setting for an account that had one', async () => {
    const { uid } = await createCandidate();
    await signUpload(uid, 'video');

    await expect(deleteAccountMedia(uid)).rejects.toThrow('setting MEDIA_BUCKET_URL is missing');
  });
});
