import type { Page } from '@playwright/test';
import { closeJob, createCandidate, createCompany, createJob } from '../../dev/src/fixtures';
import { createDemoCandidate, publishSeedCatalogue } from '../../dev/src/seed';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

const FRONTEND_JOB_PATH = '/jobs/kestrel-frontend-engineer';

function createDeveloper() {
  const skills = ['TypeScript', 'React', 'CSS', 'Node.js', 'Figma'];
  return createCandidate({ profile: { skills, experienceMonthsOverride: 48 } });
}

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

async function captureWithText(page: Page, text: string | RegExp, stateName: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, stateName);
}

test.beforeAll(() => publishSeedCatalogue());

test('home, search and filters', async ({ app, page }) => {
  await app.signIn(await createDemoCandidate());
  await captureWithText(page, /\d+ matches/, 'home');

  await page.getByRole('checkbox', { name: 'My salary' }).click();
  await getButton(page, 'Filters, 1 active').click();
  await captureWithText(page, 'Minimum score', 'filters');

  await page.getByRole('button', { name: /^Show \d+ job/ }).click();
  await page.getByLabel('Search jobs').fill('astronaut');
  await captureWithText(page, 'No jobs found', 'home-no-results');

  await getButton(page, 'Search all jobs').click();
  await getButton(page, 'Reset search').click();
  await captureWithText(page, /\d+ open jobs/, 'all-jobs');
});

test('empty states', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: { experienceMonthsOverride: 900 } }));
  await captureWithText(page, 'Complete your skills to see matches', 'home-empty');

  await getButton(page, 'Saved and hidden jobs').click();
  await captureWithText(page, 'No saved jobs yet', 'saved-empty');

  await app.open('/skills-to-learn/jobs?skillName=Falconry');
  await captureWithText(page, 'No jobs to lift', 'skill-jobs-empty');

  await app.open('/jobs/absent');
  await captureWithText(page, 'This job is no longer listed', 'detail-not-found');
});

test('loading, error and offline', async ({ app, page }) => {
  await app.signIn(await createDeveloper());
  await expect(page.getByText(/\d+ matches/)).toBeVisible();
  await app.goOffline();
  await captureWithText(page, 'Offline', 'home-offline');

  await app.open(FRONTEND_JOB_PATH);
  await getButton(page, 'Interested').click();
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Waiting to send', 'detail-offline');

  await page.evaluate(() => {
    const shardKeys = Object.keys(localStorage).filter((key) => key.startsWith('jobIndex/'));
    shardKeys.forEach((key) => localStorage.removeItem(key));
  });
  await app.stallTraffic();
  await app.open();
  await captureWithText(page, 'Matched jobs', 'home-loading');
  await captureWithText(page, 'Retry', 'home-error');
});

test('job details, saved and hidden jobs', async ({ app, page }) => {
  const closingJob = await createJob({ title: 'Design Systems Engineer' });
  await app.signIn(await createDeveloper(), `/jobs/${closingJob.id}`);
  await getButton(page, 'Save job').click();
  await closeJob(closingJob.id);
  await captureWithText(page, 'This job has closed', 'detail-closed');

  await app.open(FRONTEND_JOB_PATH);
  await captureWithText(page, 'About the job', 'detail');
  await getButton(page, 'Interested').click();
  await page.getByText('What you will do').scrollIntoViewIfNeeded();
  await captureWithText(page, 'Your application', 'detail-applied');

  await getButton(page, 'Hide job').click();
  await getButton(page, 'Save this job').first().click();
  await getButton(page, 'Saved and hidden jobs').click();
  await captureWithText(page, 'Closed', 'saved');
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await captureWithText(page, 'Unhide', 'hidden');
});

test('skills to learn next', async ({ app, page }) => {
  await app.signIn(await createDeveloper(), '/skills-to-learn');
  await captureWithText(page, /^Lifts \d+ job/, 'skill-insights');

  await page
    .getByText(/^Lifts \d+ job/)
    .first()
    .click();
  await captureWithText(page, 'I have this skill', 'skill-jobs');
});

test('longest content', async ({ app, page }) => {
  await app.signIn(await createDeveloper());
  await expect(page.getByText(/\d+ matches/)).toBeVisible();
  const company = await createCompany({ name: 'Subcontinental Infrastructure and Advisory Services Private Limited' });
  const job = await createJob({
    companyId: company.id,
    title: 'Senior Artificial Intelligence Data Protection Engineering Professional (m/f/d)',
    description: 'Latency < 50 ms\n\n<b>stays text</b>',
    city: 'Kolkata, Mumbai, New Delhi, Hyderabad, Pune, Chennai, Thiruvananthapuram',
    workMode: 'hybrid',
    maxExpMonths: 66,
    salaryMin: 8_500_000,
    salaryMax: 12_500_000,
    currency: 'INR',
    primarySkills: [
      'Machine learning model operationalisation and lifecycle management',
      ...Array.from({ length: 25 }, (_, index) => `Framework ${index + 1}`),
    ],
  });
  await app.open();
  await page.getByLabel('Search jobs').fill('subcontinental');
  await captureWithText(page, job.title, 'home-longest');

  await page.getByText(job.title).first().click();
  await captureWithText(page, 'About the job', 'detail-longest');
  await getButton(page, 'Add missing skill Framework 9').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-longest-skills');
  await closeJob(job.id);
});
