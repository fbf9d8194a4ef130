import type { Page } from '@playwright/test';
import { buildCompany, buildJob, closeJob, createCandidate, createJob, publishCatalogue } from '../dev/src/fixtures';
import { DAY_MS, type Job } from '@rolelight/domain';
import { getButton, pressButton } from './support/controls';
import { expect, test } from './support/test';

// No other job in the shared database has these skills or accepts this experience, so only these jobs match.
const EXPERIENCE_MONTHS = 700;
const COMPANY = buildCompany({ id: 'job-search-company', name: 'Halden Robotics' });

function buildHaldenJob(title: string, fields: Partial<Job>) {
  const id = `job-search-${title.split(' ')[0]}`;
  return buildJob({ id, title, companyId: COMPANY.id, maxExpMonths: EXPERIENCE_MONTHS, ...fields });
}

const JOBS = [
  buildHaldenJob('Firmware Engineer', { primarySkills: ['Zephyr'], city: 'München', workMode: 'onsite' }),
  buildHaldenJob('Controls Engineer', { primarySkills: ['Zephyr', 'Simulink'], currency: 'PKR' }),
  buildHaldenJob('Perception Engineer', {
    primarySkills: ['Zephyr', 'ROS 2', 'C++'],
    workMode: 'hybrid',
    salaryMax: 75_000,
    postedAt: Date.now() - 10 * DAY_MS,
  }),
  buildHaldenJob('Simulation Engineer', { primarySkills: ['ROS 2'], maxExpMonths: 36 }),
];

function getJobCards(page: Page) {
  return page.getByRole('button', { name: /, match score \d+/ });
}

function getJobCard(page: Page, title: string) {
  return getJobCards(page).filter({ hasText: title });
}

function expectJobs(page: Page, titles: string[]) {
  return expect(getJobCards(page)).toHaveText(titles.map((title) => new RegExp(title)));
}

test.beforeAll(() => publishCatalogue({ companies: [COMPANY], jobs: JOBS }));

test.beforeEach(async ({ app, page }) => {
  const candidate = await createCandidate({
    profile: { skills: ['Zephyr'], experienceMonthsOverride: EXPERIENCE_MONTHS, preferredWorkModes: ['hybrid'] },
    salary: { currentSalary: null, expectedSalary: 80_000, salaryCurrency: 'EUR' },
  });
  await app.signIn(candidate);
  await expectJobs(page, ['Firmware', 'Controls', 'Perception']);
});

test('explains a score and adds a missing skill from the job', async ({ page }) => {
  await getJobCard(page, 'Controls').click();
  await expect(page.getByText('30 / 60')).toBeVisible();
  await expect(page.getByText('With Simulink this would be 100')).toBeVisible();

  await pressButton(page, 'Add missing skill Simulink');
  await pressButton(page, 'Save skill');

  await expect(page.getByText('60 / 60')).toBeVisible();
});

test('says what Interested shares, then shows the status', async ({ page }) => {
  await getJobCard(page, 'Firmware').click();
  await expect(page.getByText('Interested shares your profile, contact details, salary and video')).toBeVisible();

  await pressButton(page, 'Interested');

  await expect(getButton(page, 'View application')).toBeVisible();
  await expect(getButton(page, 'Interested')).toBeHidden();
});

test('searches literally and without diacritics', async ({ page }) => {
  await page.getByLabel('Search jobs').fill('halden c++');
  await expectJobs(page, ['Perception']);

  await page.getByLabel('Search jobs').fill('munchen');
  await expectJobs(page, ['Firmware']);
});

test('continues a search without matches in all jobs', async ({ page }) => {
  await page.getByLabel('Search jobs').fill('halden simulation');
  await expect(page.getByText('No jobs found')).toBeVisible();

  await pressButton(page, 'Search all jobs');

  await expect(getJobCards(page)).toHaveAccessibleName(/^Simulation Engineer, Halden Robotics, match score 25/);
});

test('keeps a filter across a restart until it is cleared', async ({ app, page }) => {
  await page.getByRole('checkbox', { name: 'My work modes' }).click();
  await expectJobs(page, ['Perception']);

  await app.open();
  await expect(getButton(page, 'Filters, 1 active')).toBeVisible();
  await pressButton(page, 'Clear filters');

  await expect(getJobCards(page)).toHaveCount(3);
});

test('compares salaries only in the same currency', async ({ page }) => {
  await pressButton(page, 'Filters');
  await page.getByRole('switch', { name: 'Meets my salary' }).click();
  await pressButton(page, 'Show 1 job');

  await expectJobs(page, ['Firmware']);
});

test('previews the result count while filters are combined', async ({ page }) => {
  await pressButton(page, 'Filters');
  await page.getByRole('textbox', { name: 'City' }).fill('amsterdam');
  await expect(getButton(page, 'Show 2 jobs')).toBeVisible();
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(getButton(page, 'Show 1 job')).toBeVisible();
  await page.getByRole('radio', { name: '85+' }).click();
  await pressButton(page, 'Show 0 jobs');

  await expect(getButton(page, 'Filters, 3 active')).toBeVisible();
});

test('marks a job as new for one visit', async ({ app, page }) => {
  const job = await createJob({ title: 'Bootloader Engineer', primarySkills: ['Zephyr'] });
  try {
    await app.open();
    await expect(page.getByText('4 matches · 1 new')).toBeVisible();
    await expect(getJobCard(page, 'Bootloader')).toContainText('New');

    await app.open();
    await expect(page.getByText('4 matches', { exact: true })).toBeVisible();
  } finally {
    await closeJob(job.id);
  }
});

test('lists a saved job', async ({ page }) => {
  await getButton(page, 'Save this job').first().click();

  await pressButton(page, 'Saved and hidden jobs');

  await expectJobs(page, ['Firmware']);
});

test('restores a hidden job with Undo', async ({ page }) => {
  await getJobCard(page, 'Controls').click();
  await pressButton(page, 'Hide job');
  await expect(getJobCards(page)).toHaveCount(2);

  await pressButton(page, 'Undo');

  await expect(getJobCard(page, 'Controls')).toBeVisible();
});

test('restores a hidden job from the Hidden list', async ({ page }) => {
  await getJobCard(page, 'Controls').click();
  await pressButton(page, 'Hide job');

  await pressButton(page, 'Saved and hidden jobs');
  await page.getByRole('tab', { name: 'Hidden' }).click();
  await pressButton(page, 'Unhide Controls Engineer');
  await pressButton(page, 'Go back');

  await expect(getJobCard(page, 'Controls')).toBeVisible();
});

test('lifts the jobs that a skill to learn names', async ({ page }) => {
  await pressButton(page, 'Skills to learn');
  await pressButton(page, 'ROS 2 lifts 2 jobs to 70 or more');
  await expect(getJobCard(page, 'Simulation')).toContainText('With ROS 2 this would be 85');

  await pressButton(page, 'I have this skill');
  await pressButton(page, 'Save skill');
  await pressButton(page, 'See matched jobs');

  await expect(getJobCard(page, 'Simulation')).toHaveAccessibleName(/match score 85/);
});

test("completes a skill in the jobs' spelling and counts the matches", async ({ app, page }) => {
  await app.open('/profile/edit/skills');
  await expect(page.getByText(/^3 open jobs/)).toBeVisible();

  await page.getByLabel('Add a skill').fill('ros2');
  await pressButton(page, 'Add ROS 2');
  await pressButton(page, 'Save skill');

  await expect(page.getByText(/^4 open jobs/)).toBeVisible();
});
