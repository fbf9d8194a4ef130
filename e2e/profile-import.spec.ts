import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { profileSchema } from '@rolelight/domain';
import {
  createApplication,
  createCandidate,
  createFeedback,
  createInterview,
  createJob,
  readRecord,
  writeRecord,
} from '../dev/src/fixtures';
import { buildLinkedInArchive, chooseImportFiles, readFixture } from './support/importFiles';
import { expect, test } from './support/test';

const SALARY = { currentSalary: 71_500, expectedSalary: 86_500, salaryCurrency: 'EUR' };

function readProfile(uid: string) {
  return readRecord('profiles', uid, profileSchema);
}

async function confirmImport(page: Page) {
  await page.getByRole('button', { name: /^Import \d+ item/ }).click();
  await expect(page.getByText(/items? imported/)).toBeVisible();
}

async function downloadFile(page: Page, buttonName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: buttonName }).click();
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test('a LinkedIn export fills in the wizard of a new account', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: null }));
  await page.getByRole('button', { name: 'Import your profile' }).click();

  await chooseImportFiles(page, buildLinkedInArchive());
  await confirmImport(page);

  await expect(page.getByLabel('Full name')).toHaveValue('José Muñoz');
  await expect(page.getByLabel('City')).toHaveValue('München');
  await expect(page.getByText('Profile 60% complete')).toBeVisible();
});

test('the review decides the kind and years of each skill', async ({ app, page }) => {
  const candidate = await createCandidate();
  await app.signIn(candidate, '/profile/import');
  await chooseImportFiles(page, { name: 'Skills.csv', buffer: Buffer.from('Name\nSQL\nExcel\nWord') });

  await page.getByRole('checkbox', { name: 'Excel as a primary skill' }).click();
  await page.getByRole('checkbox', { name: 'Word as a primary skill' }).click();
  await page.getByRole('checkbox', { name: 'Word as a secondary skill' }).click();
  await page.getByLabel('Years of experience').fill('4');
  await confirmImport(page);

  await expect
    .poll(async () =>
      Object.values((await readProfile(candidate.uid)).skills)
        .map(({ name, kind, years }) => `${name} ${kind} ${years}`)
        .sort(),
    )
    .toEqual(['Excel secondary 4', 'SQL primary 4']);
});

test('the review blocks a sixteenth primary skill', async ({ app, page }) => {
  const skills = Array.from({ length: 15 }, (_, index) => `Skill ${index}`);
  await app.signIn(await createCandidate({ profile: { skills } }), '/profile/import');
  await chooseImportFiles(page, readFixture('linkedin/Skills.csv'));

  await page.getByRole('checkbox', { name: 'Python as a primary skill' }).click();

  await expect(page.getByText('You can have up to 15 primary skills. Choose 1 fewer.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 9 items' })).toBeDisabled();
});

test('an import keeps the saved name and entries', async ({ app, page }) => {
  const candidate = await createCandidate({ profile: { fullName: 'Maya Okafor', skills: ['Go'], experience: [{}] } });
  await app.signIn(candidate, '/profile/import');

  await chooseImportFiles(page, readFixture('linkedin/Profile.csv'), readFixture('linkedin/Positions.csv'));
  await confirmImport(page);

  await expect.poll(async () => Object.keys((await readProfile(candidate.uid)).experience)).toHaveLength(4);
  const { fullName, skills } = await readProfile(candidate.uid);
  expect(fullName).toBe('Maya Okafor');
  expect(Object.values(skills)).toMatchObject([{ name: 'Go' }]);
});

test('the review gives the reason for a skipped row', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/profile/import');

  await chooseImportFiles(page, readFixture('resume.json'));

  await expect(page.getByText('Fernhill Software (work entry 3)')).toBeVisible();
  await expect(page.getByText(`"last summer" isn't a date`)).toBeVisible();
});

test('a second import of one file has nothing to add', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: null }));
  await page.getByRole('button', { name: 'Import your profile' }).click();
  await chooseImportFiles(page, readFixture('resume.json'));
  await confirmImport(page);

  await page.getByRole('button', { name: 'Import your profile' }).click();
  await chooseImportFiles(page, readFixture('resume.json'));

  await expect(page.getByText('Nothing new to import')).toBeVisible();
});

test('a PDF gets a message that names the accepted files', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/profile/import');

  await chooseImportFiles(page, { name: 'cv.pdf', buffer: Buffer.from('%PDF-1.7') });

  await expect(page.getByRole('alert')).toContainText(
    'LinkedIn data export (the ZIP or its CSV files) or a JSON Resume',
  );
});

test('the shared resume has no salary', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: { experience: [{}] }, salary: SALARY }), '/profile');
  await expect(page.getByText('€86,500 per year')).toBeVisible();

  const html = (await downloadFile(page, 'Share as PDF')).buffer.toString();

  expect(html).toContain('Fernhill Software');
  expect(html).not.toMatch(/(71|86),?500/);
});

test('the data download holds every kind of record', async ({ app, page }) => {
  const candidate = await createCandidate({ salary: SALARY });
  const application = await createApplication(candidate, await createJob(), { status: 'interviewed' });
  await createFeedback(await createInterview(application, { status: 'completed' }), { comments: 'Clear answers.' });
  await writeRecord(`profiles/${candidate.uid}/notes`, { id: application.id, text: 'Ask about on-call', updatedAt: 0 });
  await app.signIn(candidate, '/settings');

  const { buffer } = await downloadFile(page, 'Download my data');

  expect(JSON.parse(buffer.toString())).toMatchObject({
    basics: { name: 'Maya Okafor' },
    meta: {
      rolelight: {
        salary: SALARY,
        applications: [{ jobTitle: 'Frontend Engineer' }],
        notes: [{ text: 'Ask about on-call' }],
        interviews: [{ status: 'completed' }],
        feedback: [{ comments: 'Clear answers.' }],
      },
    },
  });
});
