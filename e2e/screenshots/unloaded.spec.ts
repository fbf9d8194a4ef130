import type { Page } from '@playwright/test';
import { createCandidate } from '../../dev/src/fixtures';
import { captureInView, captureScreen } from '../support/captureScreen';
import { getButton } from '../support/controls';
import { test } from '../support/test';

const PATHS_BY_SCREEN_NAME = {
  'all-jobs': '/jobs',
  'job-detail': '/jobs/unloaded',
  'saved-jobs': '/saved-jobs',
  'skill-insights': '/skills-to-learn',
  applications: '/applications',
  'application-detail': '/applications/unloaded',
  interviews: '/interviews',
  'interview-detail': '/interviews/unloaded',
  room: '/interviews/unloaded/room',
  feedback: '/feedback',
  'feedback-detail': '/feedback/unloaded',
  'edit-basics': '/profile/edit/basics',
  'edit-preferences': '/profile/edit/preferences',
  visibility: '/settings/visibility',
};

/** Keeps the records that the app needs to pass its launch screen. */
function removeCachedRecords(page: Page) {
  return page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => /^jobIndex\/|cache\/(?!profile|account)/.test(key));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });
}

for (const [screenName, path] of Object.entries(PATHS_BY_SCREEN_NAME)) {
  test(`${screenName} while loading and after the timeout`, async ({ app, page }) => {
    await app.signIn(await createCandidate(), '/applications');
    await page.getByText('No applications yet').waitFor();
    await app.stallTraffic();
    await removeCachedRecords(page);

    await app.open(path);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(page, `${screenName}-loading`);
    await captureInView(getButton(page, 'Retry'), `${screenName}-error`);
  });
}
