import type { Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { createCandidate, queryRecords } from '../dev/src/fixtures';
import { introVideoSchema } from '@rolelight/domain';
import { chooseClip, createClip, getStatusTag, startUpload } from './support/introVideo';
import type { PreviewApp } from './support/PreviewApp';
import { setUpStorageServer } from './support/storageServer';
import { expect, test } from './support/test';

const UNLIMITED_THROUGHPUT = -1;

const storageServer = setUpStorageServer();

async function openCaptureSheet(app: PreviewApp, mediaStore: 'fake' | 'production' = 'production') {
  const candidate = await createCandidate();
  await app.signIn(candidate, '/profile', { mediaStore });
  await app.page.getByRole('button', { name: 'Add a video' }).click();
  return candidate;
}

async function uploadVideo(page: Page, durationSec: number) {
  await startUpload(page, durationSec);
  await expect(getStatusTag(page, 'Ready')).toBeVisible();
}

async function expectPlayback(page: Page) {
  const readPosition = () => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime);
  await page.getByRole('button', { name: 'Play intro video' }).click();
  await expect.poll(readPosition).toBeGreaterThan(0.5);
}

/** Returns the function that removes the limit. */
async function limitUploadRate(page: Page, bytesPerSecond: number) {
  const session = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, downloadThroughput: UNLIMITED_THROUGHPUT };
  const setRate = (uploadThroughput: number) =>
    session.send('Network.emulateNetworkConditions', { ...conditions, uploadThroughput });
  await setRate(bytesPerSecond);
  return () => setRate(UNLIMITED_THROUGHPUT);
}

test('rejects a 10-second clip', async ({ app, page }) => {
  await openCaptureSheet(app);

  await chooseClip(page, createClip(10));

  await expect(page.getByText('Video must be 15–120 seconds')).toBeVisible();
});

test('rejects a file that is not a video', async ({ app, page }) => {
  const filePath = test.info().outputPath('notes.mp4');
  writeFileSync(filePath, 'plain text');
  await openCaptureSheet(app);

  await chooseClip(page, filePath);

  await expect(page.getByText("Couldn't read that video")).toBeVisible();
});

test('retries a 60-second upload that was cut midway, and plays it', async ({ app, page }) => {
  const { uid } = await openCaptureSheet(app);
  const removeRateLimit = await limitUploadRate(page, 50_000);
  await startUpload(page, 60);
  const progressBar = page.getByRole('progressbar', { name: 'Uploading your video' });
  await expect.poll(async () => Number(await progressBar.getAttribute('aria-valuenow'))).toBeGreaterThan(20);

  await storageServer.stop();
  await expect(getStatusTag(page, 'Failed')).toBeVisible();
  await storageServer.start();
  expect(await storageServer.listKeys(uid)).toEqual([]);

  await removeRateLimit();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getStatusTag(page, 'Ready')).toBeVisible();
  await expectPlayback(page);
});

test('retries an upload after a restart without a new recording', async ({ app, page }) => {
  await openCaptureSheet(app);
  const removeRateLimit = await limitUploadRate(page, 50_000);
  await startUpload(page, 60);
  await expect(getStatusTag(page, 'Uploading')).toBeVisible();

  await page.reload();
  await removeRateLimit();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getStatusTag(page, 'Ready')).toBeVisible();
});

test('leaves exactly one object after a replacement', async ({ app, page }) => {
  const { uid } = await openCaptureSheet(app);
  await uploadVideo(page, 20);

  await page.getByRole('button', { name: 'Re-record' }).click();
  await startUpload(page, 30);

  const readVideos = () => queryRecords('introVideos', { profileId: uid }, introVideoSchema);
  await expect.poll(readVideos).toMatchObject([{ status: 'ready', durationSec: 30 }]);
  const [video] = await readVideos();
  await expect.poll(() => storageServer.listKeys(uid)).toEqual([video?.mediaPublicId]);
});

test('renews a playback URL that the storage server refuses', async ({ app, page }) => {
  await openCaptureSheet(app);
  await uploadVideo(page, 20);

  await page.route(/X-Amz-Signature/, (route) => route.fulfill({ status: 403 }), { times: 1 });

  await expectPlayback(page);
});

test('plays a video of the fake media store after a restart', async ({ app, page }) => {
  await openCaptureSheet(app, 'fake');
  await uploadVideo(page, 20);

  await page.reload();

  await expectPlayback(page);
});
