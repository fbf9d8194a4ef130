import type { Locator, Page } from '@playwright/test';
import { writeFileSync } from 'node:fs';
import { createCandidate } from '../../dev/src/fixtures';
import { createIntroVideo } from '../../dev/src/fixtures/introVideos';
import { captureScreen } from '../support/captureScreen';
import { chooseClip, createClip, getStatusTag } from '../support/introVideo';
import type { PreviewApp } from '../support/PreviewApp';
import { expect, test } from '../support/test';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

async function captureState(stateName: string, locator: Locator) {
  // What is in view in the smallest variant is in view in the others too.
  await locator.page().setViewportSize({ width: 320, height: 568 });
  await locator.scrollIntoViewIfNeeded();
  await captureScreen(locator.page(), stateName);
}

async function openVideoStep(app: PreviewApp) {
  await app.signIn(await createCandidate({ profile: { setupStep: 'introVideo' } }));
}

test('capture', async ({ app, page }) => {
  await openVideoStep(app);
  await captureState('guide', page.getByText('Your story in'));

  await chooseClip(page, createClip(10));
  await captureState('too-short', page.getByText('Video must be'));

  const textFilePath = test.info().outputPath('notes.mp4');
  writeFileSync(textFilePath, 'plain text');
  await chooseClip(page, textFilePath);
  await captureState('unreadable', page.getByText("We couldn't read"));

  await page.evaluate(() => Object.assign(navigator.permissions, { query: async () => ({ state: 'denied' }) }));
  await getButton(page, 'Record video').click();
  await captureState('camera-denied', getButton(page, 'Open settings'));
});

test('preview', async ({ app, page }) => {
  await openVideoStep(app);
  await chooseClip(page, createClip(58));
  await captureState('preview', getButton(page, 'Play preview'));

  await getButton(page, 'Play preview').click();
  await app.goOffline();
  await captureState('preview-playing-offline', page.locator('video'));

  await getButton(page, 'Discard').click();
  await captureState('discard-sheet', getButton(page, 'Discard video'));
});

test('upload', async ({ app, page }) => {
  await page.clock.install();
  await openVideoStep(app);
  await chooseClip(page, createClip(58));
  await expect(getButton(page, 'Use this video')).toBeEnabled();

  await page.clock.pauseAt(Date.now() + 2000);
  await getButton(page, 'Use this video').click();
  await page.clock.runFor(700);
  await captureState('processing', getStatusTag(page, 'Processing'));

  await page.clock.runFor(1000);
  await expect(getStatusTag(page, 'Uploading')).toBeVisible();
  await page.clock.runFor(2000);
  await captureState('uploading', getStatusTag(page, 'Uploading'));

  await page.clock.resume();
  await app.goOffline();
  await captureState('failed-offline', getStatusTag(page, 'Failed'));

  await app.goOnline();
  await captureState('failed', getStatusTag(page, 'Failed'));

  await getButton(page, 'Retry').click();
  await captureState('ready', getStatusTag(page, 'Ready'));
});

test('profile without a video', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/profile');
  await captureState('profile-empty', getButton(page, 'Add a video'));

  await app.goOffline();
  await getButton(page, 'Add a video').click();
  await captureState('guide-sheet-offline', getButton(page, 'Record video'));
});

test('video that is not stored on the device', async ({ app, page }) => {
  const candidate = await createCandidate();
  await createIntroVideo(candidate);
  await app.signIn(candidate, '/profile');
  await expect(getStatusTag(page, 'Ready')).toBeVisible();

  await app.stallTraffic();
  await page.evaluate((uid) => localStorage.removeItem(`account/${uid}/cache/introVideos`), candidate.uid);
  await page.reload();
  await captureState('loading', page.getByLabel('Loading video'));

  await app.goOffline();
  await captureState('load-error', getButton(page, 'Try again'));
});

test('published video', async ({ app, page }) => {
  const candidate = await createCandidate();
  await createIntroVideo(candidate);
  await app.signIn(candidate, '/profile');
  await captureState('profile', getStatusTag(page, 'Ready'));

  await getButton(page, 'Delete intro video').click();
  await captureState('delete-sheet', getButton(page, 'Delete video'));
  await getButton(page, 'Cancel').click();

  await getButton(page, 'Play intro video').click();
  await captureState('playback-error', getButton(page, 'Try again'));

  await page.reload();
  await getButton(page, 'Re-record').click();
  await captureState('re-record', getButton(page, 'Record video'));

  await chooseClip(page, createClip(10));
  await captureState('re-record-too-short', page.getByText('Video must be'));

  await chooseClip(page, createClip(30));
  await captureState('replacement', getButton(page, 'Use this video'));
});
