import type { Page } from '@playwright/test';
import { generateEmail } from '../dev/src/fixtures';
import { publishSeedCatalogue } from '../dev/src/seed';
import { TEST_PASSWORD } from '../dev/src/testLogins';
import { fillFields, getButton, getVisibleText, openTab, pressButton } from './support/controls';
import { runEmployerServer } from './support/employerServer';
import { expect, test } from './support/test';

runEmployerServer();

function expectText(page: Page, text: string | RegExp) {
  return expect(getVisibleText(page, text, { exact: true })).toBeVisible();
}

async function runPanelActions(page: Page, ...labels: string[]) {
  await pressButton(page, 'Open dev panel');
  for (const label of labels) {
    await pressButton(page, label);
    await expectText(page, `Done: ${label}`);
  }
  await pressButton(page, 'Close');
}

async function goToStep(page: Page, stepNumber: number) {
  await pressButton(page, 'Next');
  await expectText(page, new RegExp(`^Step ${stepNumber} of 6`));
}

async function createAccount(page: Page) {
  await page.getByText('Create account').click();
  await expectText(page, 'Create your account');
  await fillFields(page, { 'E-mail': generateEmail(), Password: TEST_PASSWORD });
  await pressButton(page, 'Create account');
  await expectText(page, /\b0% complete/);
}

async function enterBasicsAndSkills(page: Page) {
  await fillFields(page, { 'Full name': 'José Muñoz', Phone: '020 7946 0958', City: 'Manchester' });
  await pressButton(page, 'Use my sign-in address');
  await goToStep(page, 2);
  for (const skillName of ['Physiotherapy', 'Rehabilitation']) {
    await page.getByLabel('Add a skill').fill(skillName);
    await pressButton(page, `Add ${skillName}`);
    await fillFields(page, { 'Years of experience': '4' });
    await pressButton(page, 'Save skill');
    await expect(page.getByRole('dialog')).toBeHidden();
  }
}

async function enterCareerAndFinish(page: Page) {
  await goToStep(page, 3);
  await pressButton(page, 'Add a role');
  const startYear = String(new Date().getFullYear() - 4);
  await fillFields(page, { 'Job title': 'Physiotherapist', Company: 'Irwell Clinic', 'Start year': startYear });
  await pressButton(page, /^Start month/);
  await page.getByRole('radio', { name: 'Mar' }).click();
  await page.getByRole('switch', { name: 'I work here now' }).click();
  await pressButton(page, 'Save role');

  await goToStep(page, 4);
  await pressButton(page, 'Add education');
  await fillFields(page, {
    'School or university': 'University of Salford',
    Qualification: 'BSc Physiotherapy',
    'Start year': '2015',
    'End year': '2018',
  });
  await pressButton(page, 'Save education');

  await goToStep(page, 5);
  await fillFields(page, { 'Expected salary': '40k' });
  await goToStep(page, 6);
  await expectText(page, /80% complete/);
  await pressButton(page, 'Skip and finish');
}

async function applyToJob(page: Page) {
  await pressButton(page, /^Physiotherapist.*Brightwell/);
  // Two of three primary skills (40), no secondary skill (0), experience in range (15).
  await expect(page.getByLabel('Match score 55 out of 100', { exact: true }).filter({ visible: true })).toBeVisible();
  await pressButton(page, 'Interested');
  await expect(getButton(page, 'View application')).toBeVisible();
  await expect(page.getByText('Waiting to send')).toBeHidden();
  await pressButton(page, 'Go back');
}

async function acceptSlot(page: Page) {
  await runPanelActions(page, 'Shortlist', 'Propose times');
  await openTab(page, 'Interviews');
  await pressButton(page, /^Accept/);
  await expectText(page, 'Add to calendar');
  await pressButton(page, 'Not now');
}

async function attendInterview(page: Page) {
  await pressButton(page, /^Join interview/);
  await pressButton(page, 'Join now');
  await expectText(page, 'Waiting for the interviewer');
  await runPanelActions(page, 'Interviewer joins');
  await expectText(page, /Priya Raman/);
  await pressButton(page, 'Leave');
  await pressButton(page, 'Finish interview');
  await expectText(page, 'Interview finished');
  await pressButton(page, 'Done');
}

async function readFeedback(page: Page) {
  await runPanelActions(page, 'Publish feedback');
  await openTab(page, 'Past');
  await pressButton(page, /Read feedback/);
  await expectText(page, /You explained your decisions clearly/);
  await pressButton(page, 'See all feedback');
  await expectText(page, 'Across 1 interview');
}

test('a newcomer goes from sign-up to feedback, with the dev panel as the company', async ({ app, page }) => {
  test.slow();
  await publishSeedCatalogue();
  await app.open('/', { devPanel: 'visible' });

  await test.step('create an account', () => createAccount(page));
  await test.step('enter basics and skills', () => enterBasicsAndSkills(page));
  await test.step('enter the career and finish the wizard', () => enterCareerAndFinish(page));
  await test.step('apply to a matched job', () => applyToJob(page));
  await test.step('accept a slot', () => acceptSlot(page));
  await test.step('attend the interview', () => attendInterview(page));
  await test.step('read the feedback', () => readFeedback(page));

  await runPanelActions(page, 'Make an offer');
  await openTab(page, 'Applications');
  await expectText(page, 'Offered');
});
