import { deleteDoc, doc, getDoc, serverTimestamp, setDoc, Timestamp, updateDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { buildIntroVideoDocument } from '../support/clientDocuments';
import { getDecision, setUpRulesEnvironment } from '../support/rulesEnvironment';

const connectAs = setUpRulesEnvironment();
const uid = randomUUID();
const READY_FIELDS = { status: 'ready', mediaPublicId: 'video.mp4' };

let reference;
beforeEach(() => {
  reference = doc(connectAs(uid), 'introVideos', randomUUID());
});

const createVideo = (fields = {}) => setDoc(reference, { ...buildIntroVideoDocument(uid), ...fields });

it.each([
  [{ durationSec: 14 }, 'denied'],
  [{ durationSec: 15 }, 'allowed'],
  [{ durationSec: 120 }, 'allowed'],
  [{ durationSec: 121 }, 'denied'],
  [{ profileId: 'other' }, 'denied'],
  [{ status: 'approved' }, 'denied'],
  [{ status: 'ready', mediaPublicId: '' }, 'denied'],
  [{ createdAt: Timestamp.fromMillis(0) }, 'denied'],
  [{ role: 'company' }, 'denied'],
])('creating a video with %j is %s', async (fields, expected) => {
  expect(await getDecision(createVideo(fields))).toBe(expected);
});

it.each([
  [{ status: 'uploading' }, READY_FIELDS, 'allowed'],
  [{ status: 'failed' }, { status: 'uploading' }, 'allowed'],
  [READY_FIELDS, { status: 'failed' }, 'denied'],
  [READY_FIELDS, { profileId: 'other' }, 'denied'],
  [READY_FIELDS, { createdAt: serverTimestamp() }, 'denied'],
])('updating a video with %j to %j is %s', async (storedFields, fields, expected) => {
  await createVideo(storedFields);

  expect(await getDecision(updateDoc(reference, fields))).toBe(expected);
});

it('allows deleting a missing video', async () => {
  expect(await getDecision(deleteDoc(reference))).toBe('allowed');
});

it('allows reading back a missing video', async () => {
  expect(await getDecision(getDoc(reference))).toBe('allowed');
});
