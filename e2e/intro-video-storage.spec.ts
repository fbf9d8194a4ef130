import { expect, test } from '@playwright/test';
import { deleteApp, getApps } from 'firebase/app';
import { randomUUID } from 'node:crypto';
import { deleteAbandonedUploads } from '../backend/src/media/abandonedUploads';
import { connectTestClient } from '../dev/src/emulators/connectTestClient';
import {
  createApplication,
  createCandidate,
  createCompanyUser,
  createIntroVideo,
  createJob,
  createUnpublishedVideo,
  getAdminFirestore,
  type TestUser,
} from '../dev/src/fixtures';
import { copyBlob, createBlobFiles, readBlob } from '../dev/src/services/introVideo/blobFiles';
import { createFakeMediaStore, createMediaFaults } from '../dev/src/services/introVideo/fakeMediaStore';
import { buildMediaPublicId, DAY_MS, deleteAccountContract, signMediaUrlContract } from '@rolelight/domain';
import { callFunction } from '../frontend/src/services/core/callFunction';
import type { MediaStore } from '../frontend/src/services/introVideo/mediaStore';
import { createS3MediaStore, type FileTransport } from '../frontend/src/services/introVideo/s3MediaStore';
import { setUpStorageServer } from './support/storageServer';

const storageServer = setUpStorageServer();
test.afterAll(() => Promise.all(getApps().map(deleteApp)));

const fetchTransport: FileTransport = {
  getFileSize: async (fileUri) => (await readBlob(fileUri)).size,
  async uploadFile({ fileUri, url, headers, onProgress, signal }) {
    const response = await fetch(url, { method: 'PUT', headers, body: await readBlob(fileUri), signal });
    onProgress(1);
    return response;
  },
};

async function connectToFunctions(user: TestUser) {
  return (await connectTestClient(user)).functions;
}

async function openS3Store(user: TestUser) {
  return createS3MediaStore(await connectToFunctions(user), fetchTransport);
}

async function openFakeStore() {
  const videoFiles = createBlobFiles(new Map());
  return createFakeMediaStore({ videoFiles, copyFile: copyBlob, faults: createMediaFaults(), uploadDurationMs: 0 });
}

function uploadContent(
  store: MediaStore,
  mediaPublicId: string,
  content: BlobPart,
  { signal = new AbortController().signal, onProgress = (_fraction: number) => {} } = {},
) {
  return store.upload(URL.createObjectURL(new Blob([content])), onProgress, { mediaPublicId, signal });
}

async function downloadContent(store: MediaStore, mediaPublicId: string) {
  const response = await fetch(await store.getPlaybackUrl(mediaPublicId));
  if (!response.ok) throw new Error(`playback request returned status ${response.status}`);
  return response.text();
}

for (const [storeName, openStore] of Object.entries({ fake: openFakeStore, S3: openS3Store })) {
  test.describe(`MediaStore contract: ${storeName}`, () => {
    let store: MediaStore;
    let mediaPublicId: string;

    test.beforeEach(async () => {
      const candidate = await createCandidate();
      store = await openStore(candidate);
      mediaPublicId = buildMediaPublicId(candidate.uid, 'video');
    });

    test('plays back the uploaded content', async () => {
      await uploadContent(store, mediaPublicId, 'first');

      expect(await downloadContent(store, mediaPublicId)).toBe('first');
    });

    test('resolves to the id and an address without a signature', async () => {
      const media = await uploadContent(store, mediaPublicId, 'first');

      expect(media).toEqual({ mediaPublicId, url: expect.stringMatching(/^[^?]+\/video\.mp4$/) });
    });

    test('reports progress up to 1', async () => {
      const fractions: number[] = [];

      await uploadContent(store, mediaPublicId, 'first', { onProgress: (fraction) => void fractions.push(fraction) });

      expect(fractions.at(-1)).toBe(1);
    });

    test('accepts a repeated upload and keeps the stored content', async () => {
      await uploadContent(store, mediaPublicId, 'first');

      await uploadContent(store, mediaPublicId, 'second');

      expect(await downloadContent(store, mediaPublicId)).toBe('first');
    });

    test('stores nothing of an aborted upload', async () => {
      const upload = uploadContent(store, mediaPublicId, 'first', { signal: AbortSignal.abort() });

      await expect(upload).rejects.toMatchObject({ failure: 'connection-lost' });
      await expect(downloadContent(store, mediaPublicId)).rejects.toThrow(/status 404|not stored/);
    });

    test('no longer plays a deleted file', async () => {
      await uploadContent(store, mediaPublicId, 'first');

      await store.delete(mediaPublicId);

      await expect(downloadContent(store, mediaPublicId)).rejects.toThrow(/status 404|not stored/);
    });

    test('accepts the deletion of a missing file', async () => {
      await expect(store.delete(mediaPublicId)).resolves.toBeUndefined();
    });
  });
}

test.describe('the private bucket', () => {
  async function publishVideo() {
    const candidate = await createCandidate();
    const { mediaPublicId } = await createIntroVideo(candidate);
    return { candidate, ...(await uploadContent(await openS3Store(candidate), mediaPublicId, 'published')) };
  }

  async function signUpload(candidate: TestUser, sizeBytes: number) {
    const request = {
      operation: 'upload' as const,
      mediaPublicId: buildMediaPublicId(candidate.uid, 'video'),
      sizeBytes,
    };
    return callFunction(await connectToFunctions(candidate), signMediaUrlContract, request);
  }

  async function deleteAccount(candidate: TestUser) {
    await callFunction(await connectToFunctions(candidate), deleteAccountContract, null);
  }

  test('refuses a file of 101 MB', async () => {
    const candidate = await createCandidate();
    const mediaPublicId = buildMediaPublicId(candidate.uid, 'video');

    const upload = uploadContent(await openS3Store(candidate), mediaPublicId, new Uint8Array(101_000_000));

    await expect(upload).rejects.toThrow('reason invalid-request');
  });

  test('refuses a body that is larger than declared', async () => {
    const { url, headers } = await signUpload(await createCandidate(), 4);

    const response = await fetch(url, { method: 'PUT', headers: { ...headers, 'Content-Length': '5' }, body: '12345' });

    expect(response.status).toBe(403);
  });

  test('refuses another content type than video/mp4', async () => {
    const { url, headers } = await signUpload(await createCandidate(), 4);

    const response = await fetch(url, {
      method: 'PUT',
      headers: { ...headers, 'Content-Type': 'text/html' },
      body: '1234',
    });

    expect(response.status).toBe(403);
  });

  test("refuses an upload to another candidate's key", async () => {
    const mediaPublicId = buildMediaPublicId((await createCandidate()).uid, 'video');

    const upload = uploadContent(await openS3Store(await createCandidate()), mediaPublicId, 'other');

    await expect(upload).rejects.toThrow('reason media-access-denied');
  });

  test('refuses the stored address without a signature', async () => {
    const { url } = await publishVideo();

    expect((await fetch(url)).status).toBe(403);
  });

  test('plays for a company with an active application', async () => {
    const { candidate, mediaPublicId } = await publishVideo();
    const { companyId } = await createApplication(candidate, await createJob());

    const store = await openS3Store(await createCompanyUser(companyId));

    expect(await downloadContent(store, mediaPublicId)).toBe('published');
  });

  test('refuses playback to an unrelated company', async () => {
    const { mediaPublicId } = await publishVideo();

    const store = await openS3Store(await createCompanyUser(randomUUID()));

    await expect(store.getPlaybackUrl(mediaPublicId)).rejects.toThrow('reason media-access-denied');
  });

  test('loses the file of an abandoned upload and keeps the published one', async () => {
    const { candidate, mediaPublicId } = await publishVideo();
    const { id } = await createUnpublishedVideo(candidate, { createdAt: Date.now() - 30 * DAY_MS });
    await uploadContent(await openS3Store(candidate), buildMediaPublicId(candidate.uid, id), 'abandoned');

    await deleteAbandonedUploads(getAdminFirestore(), Date.now() + 2 * DAY_MS);

    await expect.poll(() => storageServer.listKeys(candidate.uid)).toEqual([mediaPublicId]);
  });

  test('loses every file of a deleted account and no other', async () => {
    const [{ candidate }, other] = [await publishVideo(), await publishVideo()];
    await uploadContent(await openS3Store(candidate), buildMediaPublicId(candidate.uid, 'abandoned'), 'abandoned');

    await deleteAccount(candidate);

    expect(await storageServer.listKeys(candidate.uid)).toEqual([]);
    expect(await storageServer.listKeys(other.candidate.uid)).toEqual([other.mediaPublicId]);
  });

  test('loses a file that arrived after the account deletion when the deletion marker expires', async () => {
    const candidate = await createCandidate();
    const { url, headers } = await signUpload(candidate, 4);
    await deleteAccount(candidate);
    expect((await fetch(url, { method: 'PUT', headers, body: 'late' })).status).toBe(200);

    await getAdminFirestore().doc(`accountDeletions/${candidate.uid}`).delete();

    await expect.poll(() => storageServer.listKeys(candidate.uid)).toEqual([]);
  });
});
