import { closeJob, createCandidate, createCompany, createJob } from '../../dev/src/fixtures';
import { createDemoCandidate, publishSeedCatalogue } from '../../dev/src/seed';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { getButton, pressButton } from '../support/controls';
import { expect, test } from '../support/test';

const FRONTEND_JOB_PATH = '/jobs/kestrel-frontend-engineer';

function createDeveloper() {
  const skills = ['TypeScript', 'React', 'CSS', 'Node.js', 'Figma'];
  return createCandidate({ profile: { skills, experienceMonthsOverride: 48 } });
}

test.beforeAll(() => publishSeedCatalogue());

test('home, search and filters', async ({ app, page }) => {
  await app.signIn(await createDemoCandidate());
  await captureWhenVisible(page, /\d+ matches/, 'home');

  await page.getByRole('checkbox', { name: 'My salary' }).click();
  await pressButton(page, 'Filters, 1 active');
  await captureWhenVisible(page, 'Minimum score', 'filters');

  await page.getByRole('button', { name: /^Show \d+ job/ }).click();
  await page.getByLabel('Search jobs').fill('astronaut');
  await captureWhenVisible(page, 'No jobs found', 'home-no-results');

  await pressButton(page, 'Search all jobs');
  await pressButton(page, 'Reset search');
  await captureWhenVisible(page, /\d+ open jobs/, 'all-jobs');
});

test('home snapshot', async ({ app, page }) => {
  await app.signIn(await createDemoCandidate());
  await page.getByTestId('job-list').waitFor();
  await app.restartUntilSnapshot();
  await captureScreen(page, 'home-snapshot');
});

test('empty states', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: { experienceMonthsOverride: 900 } }));
  await captureWhenVisible(page, 'Complete your skills to see matches', 'home-empty');

  await pressButton(page, 'Saved and hidden jobs');
  await captureWhenVisible(page, 'No saved jobs yet', 'saved-empty');

  await app.open('/skills-to-learn/jobs?skillName=Falconry');
  await captureWhenVisible(page, 'No jobs to lift', 'skill-jobs-empty');

  await app.open('/jobs/absent');
  await captureWhenVisible(page, 'This job is no longer listed', 'detail-not-found');
});

test('loading, error and offline', async ({ app, page }) => {
  await app.signIn(await createDeveloper());
  await expect(page.getByText(/\d+ matches/)).toBeVisible();
  await app.goOffline();
  await captureWhenVisible(page, 'Offline', 'home-offline');

  await app.open(FRONTEND_JOB_PATH);
  await pressButton(page, 'Interested');
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Waiting to send', 'detail-offline');

  await page.evaluate(() => {
    const shardKeys = Object.keys(localStorage).filter((key) => key.startsWith('jobIndex/'));
    shardKeys.forEach((key) => localStorage.removeItem(key));
  });
  await app.stallTraffic();
  await app.open();
  await captureWhenVisible(page, 'Matched jobs', 'home-loading');
  await captureWhenVisible(page, 'Retry', 'home-error');
});

test('job details, saved and hidden jobs', async ({ app, page }) => {
  const closingJob = await createJob({ title: 'Design Systems Engineer' });
  await app.signIn(await createDeveloper(), `/jobs/${closingJob.id}`);
  await pressButton(page, 'Save job');
  await closeJob(closingJob.id);
  await captureWhenVisible(page, 'This job has closed', 'detail-closed');

  await app.open(FRONTEND_JOB_PATH);
  await captureWhenVisible(page, 'About the job', 'detail');
  await pressButton(page, 'Interested');
  await page.getByText('What you will do').scrollIntoViewIfNeeded();
  await captureWhenVisible(page, 'Your application', 'detail-applied');

  await pressButton(page, 'Hide job');
  await getButton(page, 'Save this job').first().click();
  await pressButton(page, 'Saved and hidden jobs');
  await captureWhenVisible(page, 'Closed', 'saved');
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await captureWhenVisible(page, 'Unhide', 'hidden');
});

test('skills to learn next', async ({ app, page }) => {
  await app.signIn(await createDeveloper(), '/skills-to-learn');
  await captureWhenVisible(page, /^Lifts \d+ job/, 'skill-insights');

  await page
    .getByText(/^Lifts \d+ job/)
    .first()
    .click();
  await captureWhenVisible(page, 'I have this skill', 'skill-jobs');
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
  await captureWhenVisible(page, job.title, 'home-longest');

  await page.getByText(job.title).first().click();
  await captureWhenVisible(page, 'About the job', 'detail-longest');
  await getButton(page, 'Add missing skill Framework 9').scrollIntoViewIfNeeded();
  await captureScreen(page, 'detail-longest-skills');
  await closeJob(job.id);
});
