import { createCandidate, createIntroVideo, updateRecord } from '@rolelight/dev/src/fixtures';
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();

function setVideoPointer(uid: string, introVideoId: string) {
  return updateDoc(doc(connectAs(uid), 'profiles', uid), { introVideoId, updatedAt: serverTimestamp() });
}

it.each([
  ['processing', 'denied'],
  ['uploading', 'denied'],
  ['failed', 'denied'],
  ['ready', 'allowed'],
])('pointing the profile at a video with status %s is %s', async (status, expected) => {
  const { id, profileId } = await createIntroVideo(await createCandidate());
  await updateRecord('profiles', profileId, { introVideoId: null });
  await updateRecord('introVideos', id, { status });

  expect(await getDecision(setVideoPointer(profileId, id))).toBe(expected);
});

it("denies pointing the profile at another candidate's video", async () => {
  const { uid } = await createCandidate();
  const otherVideo = await createIntroVideo(await createCandidate());

  expect(await getDecision(setVideoPointer(uid, otherVideo.id))).toBe('denied');
});

it('denies deleting the video that the profile points at', async () => {
  const { id, profileId } = await createIntroVideo(await createCandidate());

  expect(await getDecision(deleteDoc(doc(connectAs(profileId), 'introVideos', id)))).toBe('denied');
});

it('allows deleting the video in the batch that clears the pointer', async () => {
  const { id, profileId } = await createIntroVideo(await createCandidate());
  const firestore = connectAs(profileId);

  const batch = writeBatch(firestore)
    .update(doc(firestore, 'profiles', profileId), { introVideoId: null, updatedAt: serverTimestamp() })
    .delete(doc(firestore, 'introVideos', id));

  expect(await getDecision(batch.commit())).toBe('allowed');
});

it.each([{ mediaPublicId: '' }, { mediaPublicId: 'video.mp4', role: 'company' }])(
  'denies scheduling a file deletion with %j',
  async (fields) => {
    const { uid } = await createCandidate();
    const reference = doc(connectAs(uid), `profiles/${uid}/mediaDeletions/video`);

    expect(await getDecision(setDoc(reference, fields))).toBe('denied');
  },
);
