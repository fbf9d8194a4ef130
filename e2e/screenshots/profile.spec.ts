import type { Page } from '@playwright/test';
import { createCandidate, createJob } from '../../dev/src/fixtures';
import type { ProfileOverrides } from '../../dev/src/fixtures';
import { captureScreen, SMALL_VIEWPORT } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import { chooseImportFiles, readFixture } from '../support/importFiles';
import { test } from '../support/test';

const SALARY = { currentSalary: 72_000, expectedSalary: 85_000, salaryCurrency: 'EUR' };

const PROFILE: ProfileOverrides = {
  headline: 'Mobile engineer, React Native',
  email: 'maya@example.com',
  noticePeriodDays: 30,
  preferredWorkModes: ['remote', 'hybrid'],
  skills: [
    { name: 'TypeScript', level: 'expert', years: 5 },
    { name: 'React Native', level: 'expert', years: 4 },
    { name: 'GraphQL', years: 2 },
    { name: 'Figma', kind: 'secondary', level: 'beginner', years: 1 },
  ],
  experience: [
    {
      company: 'Harbor Foods',
      role: 'Mobile Engineer',
      startDate: '2023-03-01',
      endDate: null,
      current: true,
      description: 'Rebuilt the ordering app and cut its start-up time from 4 seconds to 1.',
    },
    { startDate: '2019-09-01', endDate: '2023-02-01' },
  ],
  education: [{}],
};

const LONGEST_PROFILE: ProfileOverrides = {
  fullName: 'María del Carmen Alexandra Fernández de Córdoba y Wolfeschlegelsteinhausenberger',
  headline:
    'Principal engineer for distributed payment systems, observability, developer experience and regulated cloud migrations',
  email: 'maria.del.carmen.fernandez.de.cordoba@engineering.example.com',
  city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
  skills: Array.from({ length: 35 }, (_, index) => ({
    name: index % 7 === 0 ? `Enterprise architecture governance and stakeholder management ${index}` : `Skill ${index}`,
    kind: index < 15 ? 'primary' : 'secondary',
  })),
  experience: [
    {
      company: 'Internationale Gesellschaft für Zahlungsverkehrsinfrastruktur mbH & Co. KG',
      role: 'Principal Engineer and Acting Head of Platform Reliability, Europe and Middle East',
      description: 'Led the migration of the settlement platform. '.repeat(40),
    },
  ],
};

async function captureCentered(page: Page, text: string, stateName: string) {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, stateName);
}

test('wizard: basics', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: null }));
  await captureCentered(page, 'Full name', 'wizard-basics');
  await pressButton(page, /^Country code/);
  await captureScreen(page, 'country-picker');
  await page.getByLabel('Search countries').fill('atlantis');
  await captureScreen(page, 'country-picker-empty');
  await pressButton(page, 'Close');
  await page.getByLabel('Phone').fill('020');
  await pressButton(page, 'Next');
  await captureCentered(page, 'E-mail', 'wizard-basics-errors');
});

test('wizard: empty steps', async ({ app, page }) => {
  await createJob({ primarySkills: ['TypeScript', 'Node.js', 'Next.js'], secondarySkills: ['Jest'] });
  await app.signIn(await createCandidate({ profile: { setupStep: 'skills' } }));
  for (const step of ['skills', 'experience', 'education', 'preferences']) {
    await page.getByText(new RegExp(`^Step .*${step}`, 'i')).waitFor();
    await captureScreen(page, `wizard-${step}-empty`);
    await pressButton(page, 'Next');
  }
  await captureCentered(page, 'Skip and finish', 'wizard-video');
});

test('wizard: skills', async ({ app, page }) => {
  await createJob({ primarySkills: ['TypeScript', 'React Native', 'Node.js'] });
  await app.signIn(await createCandidate({ profile: { ...PROFILE, setupStep: 'skills' } }));
  await page.getByText(/already match/).waitFor();
  await captureScreen(page, 'wizard-skills');
  await page.getByLabel('Add a skill').fill('NodeJS');
  await captureScreen(page, 'skill-suggestions');
  await pressButton(page, 'Add NodeJS');
  await captureScreen(page, 'skill-sheet-new');
  await pressButton(page, 'Close');
  await pressButton(page, /^Figma/);
  await page.getByLabel('Skill', { exact: true }).fill('graphql');
  await pressButton(page, 'Save skill');
  await captureCentered(page, 'Skill already added', 'skill-sheet-duplicate');
});

test('wizard: experience', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: { ...PROFILE, setupStep: 'experience' } }));
  await captureCentered(page, 'Roles', 'wizard-experience');
  await pressButton(page, 'Edit total experience');
  await captureScreen(page, 'experience-total-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, /^Software Engineer/);
  await page.getByLabel('End year').fill('2018');
  await page.setViewportSize(SMALL_VIEWPORT);
  await pressButton(page, 'Save role');
  await captureScreen(page, 'experience-sheet-error');
  await pressButton(page, /^Start month/);
  await captureScreen(page, 'month-picker');
});

test('edit: education draft', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: PROFILE }), '/profile/edit/education');
  await pressButton(page, 'Add education');
  await page.getByLabel('School or university').fill('TU Berlin');
  await pressButton(page, 'Close');
  await captureCentered(page, 'Continue your draft', 'edit-education');
  await pressButton(page, 'Continue your draft');
  await captureScreen(page, 'education-sheet-draft');
});

test('edit: basics', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: PROFILE }), '/profile/edit/basics');
  await captureCentered(page, 'Full name', 'edit-basics');
  await app.goOffline();
  await page.getByLabel('Phone').fill('020');
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-basics-offline-error');
});

test('edit: preferences', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: PROFILE, salary: SALARY }), '/profile/edit/preferences');
  await page.getByLabel('Expected salary').fill('92,5k');
  await captureScreen(page, 'edit-preferences');
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'currency-picker');
});

test('profile', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: PROFILE, salary: SALARY }), '/profile');
  await captureCentered(page, 'Add an intro video', 'profile');
  await captureCentered(page, 'Mobile Engineer', 'profile-career');
  await captureCentered(page, 'Share as PDF', 'profile-details');
  await pressButton(page, 'Edit skills');
  await app.goOffline();
  await pressButton(page, /^GraphQL/);
  await page.getByRole('radio', { name: 'Expert' }).click();
  await pressButton(page, 'Save skill');
  await captureScreen(page, 'edit-skills-offline');
});

test('profile: empty', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/profile');
  await captureCentered(page, 'Education', 'profile-empty');
});

test('profile: longest content', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: LONGEST_PROFILE }), '/profile');
  await captureCentered(page, 'Secondary', 'profile-longest');
  await captureCentered(page, 'Experience', 'profile-longest-career');
  await captureCentered(page, 'Phone', 'profile-longest-details');
});

test('import', async ({ app, page }) => {
  await app.signIn(await createCandidate({ profile: { skills: ['SQL'] } }), '/profile/import');
  await captureCentered(page, 'Skip the typing', 'import');
  await chooseImportFiles(page, { name: 'cv.pdf', buffer: Buffer.from('%PDF-1.7') });
  await captureScreen(page, 'import-error');
  await chooseImportFiles(page, { name: 'Skills.csv', buffer: Buffer.from('Name\nSQL') });
  await captureScreen(page, 'import-empty');
  await chooseImportFiles(page, readFixture('resume.json'));
  await captureScreen(page, 'import-review');
  await captureCentered(page, 'Secondary skills', 'import-review-skills');
  await captureCentered(page, 'Skipped or changed', 'import-review-notices');
});
