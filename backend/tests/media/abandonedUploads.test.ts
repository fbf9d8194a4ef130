import {
  createCandidate,
  createIntroVideo,
  createUnpublishedVideo,
  getAdminFirestore,
  updateRecord,
  writeRecord,
} from '@rolelight/dev/src/fixtures';
import { buildMediaPublicId, DAY_MS, type IntroVideo } from '@rolelight/domain';
import { Query } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { deleteAbandonedUploads, deleteUnpublishedFile } from '../../src/media/abandonedUploads';

// A document's update time cannot be set, so the cleanup runs two days ahead.
const CLEANUP_TIME = Date.now() + 2 * DAY_MS;

async function createUpload(ageDays: number, status: IntroVideo['status'] = 'uploading') {
  return createUnpublishedVideo({ uid: randomUUID() }, { status, createdAt: CLEANUP_TIME - ageDays * DAY_MS });
}

async function hasRecord({ id }: IntroVideo) {
  return (await getAdminFirestore().doc(`introVideos/${id}`).get()).exists;
}

afterEach(() => jest.restoreAllMocks());

describe('deleteAbandonedUploads', () => {
  it.each(['processing', 'uploading', 'failed'] as const)('deletes a %s record after 30 days', async (status) => {
    const video = await createUpload(30, status);

    await deleteAbandonedUploads(getAdminFirestore(), CLEANUP_TIME);

    expect(await hasRecord(video)).toBe(false);
  });

  it('keeps a record for 29 days', async () => {
    const video = await createUpload(29);

    await deleteAbandonedUploads(getAdminFirestore(), CLEANUP_TIME);

    expect(await hasRecord(video)).toBe(true);
  });

  it('keeps an old published video', async () => {
    const video = await createIntroVideo(await createCandidate());
    await updateRecord('introVideos', video.id, { createdAt: CLEANUP_TIME - 365 * DAY_MS });

    await deleteAbandonedUploads(getAdminFirestore(), CLEANUP_TIME);

    expect(await hasRecord(video)).toBe(true);
  });

  it('keeps an old record whose retry is running', async () => {
    const video = await createUpload(60, 'failed');
    await updateRecord('introVideos', video.id, { status: 'uploading' });

    await deleteAbandonedUploads(getAdminFirestore(), Date.now());

    expect(await hasRecord(video)).toBe(true);
  });

  it('keeps an old record that is published just after the query', async () => {
    const video = await createUpload(60);
    const runQuery = Query.prototype.get;
    jest.spyOn(Query.prototype, 'get').mockImplementationOnce(async function (this: Query) {
      const snapshot = await runQuery.call(this);
      await updateRecord('introVideos', video.id, { status: 'ready' });
      return snapshot;
    });

    await deleteAbandonedUploads(getAdminFirestore(), CLEANUP_TIME);

    expect(await hasRecord(video)).toBe(true);
  });
});

describe('deleteUnpublishedFile', () => {
  async function createCandidateWithUploadRecord() {
    const candidate = await createCandidate();
    await writeRecord('mediaUploads', { id: candidate.uid, reservations: [] });
    return candidate;
  }

  async function listDeletedKeys(deletedVideo: IntroVideo) {
    const deleteObjects = jest.fn();
    await deleteUnpublishedFile(getAdminFirestore(), () => ({ deleteObjects }), deletedVideo);
    return deleteObjects.mock.calls.flat(2).map(({ key }) => key);
  }

  it("deletes the file under the record's id", async () => {
    const video = await createUnpublishedVideo(await createCandidateWithUploadRecord());

    expect(await listDeletedKeys(video)).toEqual([`intro-videos/${video.profileId}/${video.id}.mp4`]);
  });

  it('keeps a file that the published video refers to', async () => {
    const candidate = await createCandidateWithUploadRecord();
    const [video, publishedVideo] = [await createUnpublishedVideo(candidate), await createIntroVideo(candidate)];
    await updateRecord('introVideos', publishedVideo.id, {
      mediaPublicId: buildMediaPublicId(candidate.uid, video.id),
    });

    expect(await listDeletedKeys(video)).toEqual([]);
  });

  it('makes no request for an id that is not a valid file name', async () => {
    const video = await createUnpublishedVideo(await createCandidateWithUploadRecord());

    expect(await listDeletedKeys({ ...video, id: '..\\other\\video' })).toEqual([]);
  });

  it('makes no request for an account that was never given an upload URL', async () => {
    const video = await createUnpublishedVideo(await createCandidate());

    expect(await listDeletedKeys(video)).toEqual([]);
  });
});
