import { createCandidate } from '../../dev/src/fixtures';
import type { Page } from '@playwright/test';
import { createLongestHistory, createTypicalHistory } from '../support/applicationHistory';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/test';

/** Scrolls to `text` once it is visible, then captures the screen. */
async function captureAtText(page: Page, text: string, stateName: string) {
  await page.getByText(text).filter({ visible: true }).last().scrollIntoViewIfNeeded();
  await captureScreen(page, stateName);
}

const clickTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const clickButton = (page: Page, name: string) => page.getByRole('button', { name }).last().click();

test('empty tabs', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/applications');
  await captureAtText(page, 'No applications yet', 'applications-empty');
  await clickTab(page, 'Interviews');
  await captureAtText(page, 'No interviews yet', 'interviews-empty');
  await clickTab(page, 'Feedback');
  await captureAtText(page, 'Feedback appears after', 'feedback-empty');
  await app.open('/interviews/unknown');
  await captureAtText(page, "Couldn't find", 'interview-missing');
});

test('records that have not loaded', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/applications');
  await page.getByText('No applications yet').waitFor();
  await app.stallTraffic();
  await page.evaluate(() => {
    const cacheKeys = Object.keys(localStorage).filter((key) => key.endsWith('cache/applications'));
    cacheKeys.forEach((key) => localStorage.removeItem(key));
  });

  for (const tabPath of ['applications', 'interviews', 'feedback']) {
    await app.open(`/${tabPath}`);
    await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
    await captureScreen(page, `${tabPath}-loading`);
    await captureAtText(page, 'Retry', `${tabPath}-error`);
  }
});

test('applications', async ({ app, page }) => {
  const { candidate, shortlisted, offered, interested } = await createTypicalHistory();
  await app.signIn(candidate, '/applications');
  await captureAtText(page, 'Choose a time', 'applications');
  await clickTab(page, 'Closed');
  await captureAtText(page, 'Withdrawn', 'applications-closed');
  await app.open(`/applications/${shortlisted.id}`);
  await captureAtText(page, 'What happens next', 'application-shortlisted');

  await app.open(`/applications/${offered.id}`);
  await captureAtText(page, 'What happens next', 'application-offered');
  await clickButton(page, 'Add a note');
  await page.getByRole('textbox').fill('Spoke with Priya and Tom.\nAsk about the on-call rota before Friday.');
  await captureScreen(page, 'note-sheet');
  await clickButton(page, 'Save note');
  await captureAtText(page, 'Edit note', 'application-timeline');

  await app.open(`/applications/${interested.id}`);
  await clickButton(page, 'Withdraw application');
  await captureAtText(page, 'This is permanent', 'withdraw-sheet');
  await app.goOffline();
  await clickButton(page, 'Withdraw');
  await captureAtText(page, 'Waiting to send', 'application-offline');
});

test('interviews', async ({ app, page }) => {
  const { candidate, upcomingInterview, pastInterview } = await createTypicalHistory();
  await app.signIn(candidate, '/interviews');
  await captureAtText(page, 'Next up', 'interviews');
  await app.goOffline();
  await captureAtText(page, 'You need a connection', 'interviews-offline');
  await app.goOnline();
  await page.getByRole('radio', { name: 'Overlaps' }).click();
  await captureAtText(page, 'This overlaps', 'slot-overlap');
  await clickButton(page, 'Decline');
  await captureAtText(page, 'Keep it', 'decline-sheet');
  await clickButton(page, 'Keep it');
  await clickButton(page, 'Accept');
  await captureAtText(page, 'Interview booked', 'booking-sheet');
  await clickButton(page, 'Not now');
  await clickTab(page, 'Past');
  await captureAtText(page, 'Tidewater Labs', 'interviews-past');
  await app.open(`/interviews/${upcomingInterview.id}`);
  await captureAtText(page, 'GraphQL', 'interview-upcoming');
  await app.open(`/interviews/${pastInterview.id}`);
  await captureAtText(page, 'Outcome', 'interview-completed');
});

test('feedback', async ({ app, page }) => {
  const { candidate, feedback } = await createTypicalHistory();
  await app.signIn(candidate, `/feedback/${feedback.id}`);
  await captureAtText(page, 'From your interviewer', 'feedback-detail');
  await clickButton(page, 'See all feedback');
  await captureAtText(page, 'Focus areas', 'feedback-summary');
  await app.goOffline();
  await captureAtText(page, 'Tidewater Labs', 'feedback-offline');
  await clickButton(page, 'System design');
  await captureAtText(page, 'What interviewers said', 'criterion-trend');
});

test('longest content', async ({ app, page }) => {
  const { candidate, application, cancelledInterview, feedback } = await createLongestHistory();
  await app.signIn(candidate, '/applications');
  await captureAtText(page, 'Choose a time', 'applications-longest');
  await clickTab(page, 'Offers');
  await captureAtText(page, 'No offers yet', 'applications-empty-group');
  await clickTab(page, 'Interviews');
  await captureAtText(page, 'Rescheduling by company', 'interviews-longest');
  await clickTab(page, 'Past');
  await captureAtText(page, 'Cancelled', 'interviews-past-longest');
  await clickTab(page, 'Feedback');
  await captureAtText(page, 'Focus areas', 'feedback-summary-longest');
  await clickButton(page, 'Communicating');
  await captureAtText(page, 'Scores over time', 'criterion-trend-longest');
  await app.open(`/applications/${application.id}`);
  await captureAtText(page, 'What happens next', 'application-longest');
  await app.open(`/interviews/${cancelledInterview.id}`);
  await captureAtText(page, 'Rescheduling by company', 'interview-cancelled');
  await app.open(`/feedback/${feedback.id}`);
  await captureAtText(page, 'See all feedback', 'feedback-detail-longest');
});
