import { writeFileSync } from 'node:fs';
import { createCandidate, createIntroVideo } from '../../dev/src/fixtures';
import { captureInView } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { chooseClip, createClip, getStatusTag } from '../support/introVideo';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, test } from '../support/test';

async function openVideoStep(app: PreviewApp) {
  await app.signIn(await createCandidate({ profile: { setupStep: 'introVideo' } }));
}

test('capture', async ({ app, page }) => {
  await openVideoStep(app);
  await captureInView(page.getByText('Your story in'), 'guide');

  await chooseClip(page, createClip(10));
  await captureInView(page.getByText('Video must be'), 'too-short');

  const textFilePath = test.info().outputPath('notes.mp4');
  writeFileSync(textFilePath, 'plain text');
  await chooseClip(page, textFilePath);
  await captureInView(page.getByText("Couldn't read"), 'unreadable');

  await page.evaluate(() => Object.assign(navigator.permissions, { query: async () => ({ state: 'denied' }) }));
  await pressButton(page, 'Record video');
  await captureInView(getButton(page, 'Open settings'), 'camera-denied');
});

test('preview', async ({ app, page }) => {
  await openVideoStep(app);
  await chooseClip(page, createClip(58));
  await captureInView(getButton(page, 'Play preview'), 'preview');

  await pressButton(page, 'Play preview');
  await app.goOffline();
  await captureInView(page.locator('video'), 'preview-playing-offline');

  await pressButton(page, 'Discard');
  await captureInView(getButton(page, 'Discard video'), 'discard-sheet');
});

test('upload', async ({ app, page }) => {
  await page.clock.install();
  await openVideoStep(app);
  await chooseClip(page, createClip(58));
  await expect(getButton(page, 'Use this video')).toBeEnabled();

  await page.clock.pauseAt(Date.now() + 2000);
  await pressButton(page, 'Use this video');
  await page.clock.runFor(700);
  await captureInView(getStatusTag(page, 'Processing'), 'processing');

  await page.clock.runFor(1000);
  await expect(getStatusTag(page, 'Uploading')).toBeVisible();
  await page.clock.runFor(2000);
  await captureInView(getStatusTag(page, 'Uploading'), 'uploading');

  await page.clock.resume();
  await app.goOffline();
  await captureInView(getStatusTag(page, 'Failed'), 'failed-offline');

  await app.goOnline();
  await captureInView(getStatusTag(page, 'Failed'), 'failed');

  await pressButton(page, 'Retry');
  await captureInView(getStatusTag(page, 'Ready'), 'ready');
});

test('profile without a video', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/profile');
  await captureInView(getButton(page, 'Add a video'), 'profile-empty');

  await app.goOffline();
  await pressButton(page, 'Add a video');
  await captureInView(getButton(page, 'Record video'), 'guide-sheet-offline');
});

test('video that is not stored on the device', async ({ app, page }) => {
  const candidate = await createCandidate();
  await createIntroVideo(candidate);
  await app.signIn(candidate, '/profile');
  await expect(getStatusTag(page, 'Ready')).toBeVisible();

  await app.stallTraffic();
  await page.evaluate((uid) => localStorage.removeItem(`account/${uid}/cache/introVideos`), candidate.uid);
  await page.reload();
  await captureInView(page.getByLabel('Loading video'), 'loading');

  await app.goOffline();
  await captureInView(getButton(page, 'Retry'), 'load-error');
});

test('published video', async ({ app, page }) => {
  const candidate = await createCandidate();
  await createIntroVideo(candidate);
  await app.signIn(candidate, '/profile');
  await captureInView(getStatusTag(page, 'Ready'), 'profile');

  await pressButton(page, 'Delete intro video');
  await captureInView(getButton(page, 'Delete video'), 'delete-sheet');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Play intro video');
  await captureInView(getButton(page, 'Retry'), 'playback-error');

  await page.reload();
  await pressButton(page, 'Re-record');
  await captureInView(getButton(page, 'Record video'), 're-record');

  await chooseClip(page, createClip(10));
  await captureInView(page.getByText('Video must be'), 're-record-too-short');

  await chooseClip(page, createClip(30));
  await captureInView(getButton(page, 'Use this video'), 'replacement');
});
