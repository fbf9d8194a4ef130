import {
  closeJob,
  createApplication,
  createCandidate,
  createFeedback,
  createInterview,
  createJob,
} from '../dev/src/fixtures';
import { DAY_MS, type Application } from '@rolelight/domain';
import { expect, test } from './support/test';

async function createSystemDesignFeedback(application: Application, daysAgo: number, score: number, note: string) {
  const interview = await createInterview(application, { status: 'completed', startAt: Date.now() - daysAgo * DAY_MS });
  await createFeedback(interview, { scores: [{ criterion: 'System design', category: 'technical', score, note }] });
}

test('groups applications as active, offers and closed', async ({ app, page }) => {
  const candidate = await createCandidate();
  await createApplication(candidate, await createJob({ title: 'Web Developer' }));
  await createApplication(candidate, await createJob({ title: 'Mobile Engineer' }), { status: 'offered' });
  await createApplication(candidate, await createJob({ title: 'Staff Engineer' }), { status: 'rejected' });
  await app.signIn(candidate, '/applications');

  for (const [tabName, jobTitle] of [
    ['Active 1', 'Web Developer'],
    ['Offers 1', 'Mobile Engineer'],
    ['Closed 1', 'Staff Engineer'],
  ] as const) {
    await page.getByRole('tab', { name: tabName }).click();

    await expect(page.getByRole('button', { name: 'Kestrel Pay' })).toContainText(jobTitle);
  }
});

test('shows a timeline of the recorded events', async ({ app, page }) => {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob(), {
    status: 'offered',
    createdAt: Date.now() - 9 * DAY_MS,
    updatedAt: Date.now() - DAY_MS,
  });
  await createFeedback(await createInterview(application, { status: 'completed' }));

  await app.signIn(candidate, `/applications/${application.id}`);

  await expect(page.getByRole('list', { name: 'Timeline' }).getByRole('listitem')).toHaveText([
    /^You showed interest/,
    /^Interview held/,
    /^You received an offer/,
    /^Feedback published/,
  ]);
});

test('opens the job of an application after it has closed', async ({ app, page }) => {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob({ description: 'Own our design system.' }));
  await closeJob(application.jobId);
  await app.signIn(candidate, `/applications/${application.id}`);

  await page.getByRole('button', { name: 'View job' }).click();

  await expect(page.getByText('Own our design system.')).toBeVisible();
});

test('shows a note that was written offline on a second device', async ({ app, page, createApp }) => {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob());
  await app.signIn(candidate, `/applications/${application.id}`);
  await page.getByRole('button', { name: 'Add a note' }).click();
  await app.goOffline();

  await page.getByRole('textbox', { name: 'Your note' }).fill('Ask about <on-call> & pay');
  await page.getByRole('button', { name: 'Save note' }).click();
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await app.goOnline();

  const secondApp = await createApp();
  await secondApp.signIn(candidate, `/applications/${application.id}`);
  await expect(secondApp.page.getByText('Ask about <on-call> & pay')).toBeVisible();
});

test('keeps the text of a note that was closed without saving', async ({ app, page }) => {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob());
  await app.signIn(candidate, `/applications/${application.id}`);
  const noteField = page.getByRole('textbox', { name: 'Your note' });
  await page.getByRole('button', { name: 'Add a note' }).click();
  await noteField.fill('Follow up on Friday');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Add a note' }).click();

  await expect(noteField).toHaveValue('Follow up on Friday');
});

test("opens a criterion's scores over time with the interviewers' notes", async ({ app, page }) => {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob(), { status: 'interviewed' });
  await createSystemDesignFeedback(application, 20, 2, 'Skipped caching.');
  await createSystemDesignFeedback(application, 3, 4, 'Covered failure cases.');
  await app.signIn(candidate, '/feedback');

  await page.getByRole('button', { name: 'System design: average 3.0 out of 5, 2 scores' }).click();

  await expect(page.getByRole('img', { name: 'oldest first: 2, 4' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Kestrel Pay' })).toContainText([
    'Covered failure cases.',
    'Skipped caching.',
  ]);
});

test('prepares for an interview with missing skills and the latest focus-area note', async ({ app, page }) => {
  const candidate = await createCandidate({ profile: { skills: ['TypeScript'] } });
  const job = await createJob({ primarySkills: ['TypeScript', 'GraphQL'] });
  const application = await createApplication(candidate, job, { status: 'interview_scheduled' });
  await createSystemDesignFeedback(application, 20, 2, 'Skipped caching.');
  await createSystemDesignFeedback(application, 3, 3, 'State your assumptions.');
  await createInterview(application);
  await app.signIn(candidate, '/interviews');

  await page.getByRole('button', { name: 'Frontend Engineer' }).click();

  await expect(page.getByLabel('Missing GraphQL')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Focus areas' })).toContainText('State your assumptions.');
});
