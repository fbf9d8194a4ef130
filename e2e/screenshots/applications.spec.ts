import { createCandidate } from '../../dev/src/fixtures';
import { createLongestHistory, createTypicalHistory } from '../support/applicationHistory';
import { captureInView, captureScreen } from '../support/captureScreen';
import { getVisibleText, openTab, pressButton } from '../support/controls';
import { test } from '../support/test';

test('empty tabs', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/applications');
  await captureInView(getVisibleText(page, 'No applications yet'), 'applications-empty');
  await openTab(page, 'Interviews');
  await captureInView(getVisibleText(page, 'No interviews yet'), 'interviews-empty');
  await openTab(page, 'Feedback');
  await captureInView(getVisibleText(page, 'Feedback appears after'), 'feedback-empty');
  await app.open('/interviews/unknown');
  await captureInView(getVisibleText(page, "Couldn't find"), 'interview-missing');
  await app.open('/applications/unknown');
  await captureInView(getVisibleText(page, "Couldn't find"), 'application-missing');
  await app.open('/feedback/unknown');
  await captureInView(getVisibleText(page, "Couldn't find"), 'feedback-missing');
});

test('applications', async ({ app, page }) => {
  const { candidate, shortlisted, offered, interested } = await createTypicalHistory();
  await app.signIn(candidate, '/applications');
  await captureInView(getVisibleText(page, 'Choose a time'), 'applications');
  await openTab(page, 'Closed');
  await captureInView(getVisibleText(page, 'Withdrawn'), 'applications-closed');
  await app.open(`/applications/${shortlisted.id}`);
  await captureInView(getVisibleText(page, 'What happens next'), 'application-shortlisted');

  await app.open(`/applications/${offered.id}`);
  await captureInView(getVisibleText(page, 'What happens next'), 'application-offered');
  await pressButton(page, 'Add a note');
  await page.getByRole('textbox').fill('Spoke with Priya and Tom.\nAsk about the on-call rota before Friday.');
  await captureScreen(page, 'note-sheet');
  await pressButton(page, 'Save note');
  await captureInView(getVisibleText(page, 'Edit note'), 'application-timeline');

  await app.open(`/applications/${interested.id}`);
  await pressButton(page, 'Withdraw application');
  await captureInView(getVisibleText(page, 'This is permanent'), 'withdraw-sheet');
  await app.goOffline();
  await pressButton(page, 'Withdraw');
  await captureInView(getVisibleText(page, 'Waiting to send'), 'application-offline');
});

test('interviews', async ({ app, page }) => {
  const { candidate, upcomingInterview, pastInterview } = await createTypicalHistory();
  await app.signIn(candidate, '/interviews');
  await captureInView(getVisibleText(page, 'Next up'), 'interviews');
  await app.goOffline();
  await captureInView(getVisibleText(page, 'You need a connection'), 'interviews-offline');
  await app.goOnline();
  await page.getByRole('radio', { name: 'Overlaps' }).click();
  await captureInView(getVisibleText(page, 'This overlaps'), 'slot-overlap');
  await pressButton(page, 'Decline');
  await captureInView(getVisibleText(page, 'Keep it'), 'decline-sheet');
  await pressButton(page, 'Keep it');
  await pressButton(page, 'Accept');
  await captureInView(getVisibleText(page, 'Interview booked'), 'booking-sheet');
  await pressButton(page, 'Not now');
  await openTab(page, 'Past');
  await captureInView(getVisibleText(page, 'Tidewater Labs'), 'interviews-past');
  await app.open(`/interviews/${upcomingInterview.id}`);
  await captureInView(getVisibleText(page, 'GraphQL'), 'interview-upcoming');
  await app.open(`/interviews/${pastInterview.id}`);
  await captureInView(getVisibleText(page, 'Outcome'), 'interview-completed');
  await app.goOffline();
  await app.open(`/interviews/${upcomingInterview.id}`);
  await captureInView(getVisibleText(page, 'How to prepare'), 'interview-offline');
});

test('feedback', async ({ app, page }) => {
  const { candidate, feedback } = await createTypicalHistory();
  await app.signIn(candidate, `/feedback/${feedback.id}`);
  await captureInView(getVisibleText(page, 'From your interviewer'), 'feedback-detail');
  await pressButton(page, 'See all feedback');
  await captureInView(getVisibleText(page, 'Focus areas'), 'feedback-summary');
  await app.goOffline();
  await captureInView(getVisibleText(page, 'Tidewater Labs'), 'feedback-offline');
  await pressButton(page, /^System design.*: average/);
  await captureInView(getVisibleText(page, 'What interviewers said'), 'criterion-trend');
  await app.open(`/feedback/${feedback.id}`);
  await captureInView(getVisibleText(page, 'From your interviewer'), 'feedback-detail-offline');
});

test('longest content', async ({ app, page }) => {
  const { candidate, application, cancelledInterview, feedback } = await createLongestHistory();
  await app.signIn(candidate, '/applications');
  await captureInView(getVisibleText(page, 'Choose a time'), 'applications-longest');
  await openTab(page, 'Offers');
  await captureInView(getVisibleText(page, 'No offers yet'), 'applications-empty-group');
  await openTab(page, 'Interviews');
  await captureInView(getVisibleText(page, 'Rescheduling by company'), 'interviews-longest');
  await openTab(page, 'Past');
  await captureInView(getVisibleText(page, 'Cancelled'), 'interviews-past-longest');
  await openTab(page, 'Feedback');
  await captureInView(getVisibleText(page, 'Focus areas'), 'feedback-summary-longest');
  await pressButton(page, /^Communicating.*: average/);
  await captureInView(getVisibleText(page, 'Scores over time'), 'criterion-trend-longest');
  await app.open(`/applications/${application.id}`);
  await captureInView(getVisibleText(page, 'What happens next'), 'application-longest');
  await app.open(`/interviews/${cancelledInterview.id}`);
  await captureInView(getVisibleText(page, 'Rescheduling by company'), 'interview-cancelled');
  await app.open(`/feedback/${feedback.id}`);
  await captureInView(getVisibleText(page, 'See all feedback'), 'feedback-detail-longest');
});
