import {
  closeJob,
  createApplication,
  createCandidate,
  createCompany,
  createJob,
  updateRecord,
  writeRecord,
} from '../../dev/src/fixtures';
import { createDemoCandidate } from '../../dev/src/seed';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/test';

test('settings and sign-out', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/settings');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await captureScreen(page, 'settings');

  await page.getByText(/Rolelight version/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-end');

  await app.goOffline();
  await page.getByRole('switch').first().click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 change not sent yet')).toBeVisible();
  await captureScreen(page, 'sign-out-with-waiting-change');
});

test('data policy', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/settings/data');
  await expect(page.getByText('Crash reports')).toBeVisible();
  await captureScreen(page, 'data-policy');
});

test('profile visibility', async ({ app, page }) => {
  await app.signIn(await createDemoCandidate(), '/settings/visibility');
  await expect(page.getByText(/companies can see your profile/)).toBeVisible();
  await captureScreen(page, 'visibility');
});

test('profile visibility when empty and with the longest names', async ({ app, page }) => {
  const candidate = await createCandidate();
  await app.signIn(candidate, '/settings/visibility');
  await expect(page.getByText('Only you can see your profile')).toBeVisible();
  await captureScreen(page, 'visibility-empty');

  const company = await createCompany({ name: 'Northern Research Network for Aviation and Rail Logistics Sp. z o.o.' });
  const title = 'Principal Platform Reliability Engineer, Payments Infrastructure (Hybrid, all genders)';
  await createApplication(candidate, await createJob({ companyId: company.id, title }));
  await expect(page.getByText(title)).toBeVisible();
  await captureScreen(page, 'visibility-longest');
});

test('account deletion', async ({ app, page }) => {
  await app.signIn(await createCandidate(), '/settings/delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByText('Enter your password')).toBeVisible();
  await captureScreen(page, 'delete-account-errors');

  await app.goOffline();
  await expect(page.getByText('Deleting your account needs a connection.')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');
});

test('interrupted deletion', async ({ app, page }) => {
  const candidate = await createCandidate();
  await writeRecord('accountDeletions', { id: candidate.uid, expiresAt: null });
  await app.signIn(candidate);
  await expect(page.getByText("The deletion didn't finish")).toBeVisible();
  await captureScreen(page, 'finish-deletion');
});

test('unreadable profile', async ({ app, page }) => {
  const candidate = await createCandidate();
  await updateRecord('profiles', candidate.uid, { fullName: 7 });
  await app.signIn(candidate);
  await expect(page.getByText("Couldn't load your profile")).toBeVisible();
  await captureScreen(page, 'profile-unavailable');

  await app.stallTraffic();
  await app.open();
  await expect(page.getByText('Loading your profile…')).toBeVisible();
  await captureScreen(page, 'launch');
});

test('refused edit', async ({ app, page }) => {
  const job = await createJob();
  await app.signIn(await createCandidate({ profile: { skills: ['TypeScript'] } }), `/jobs/${job.id}`);
  await expect(page.getByRole('button', { name: 'Interested' })).toBeEnabled();
  await app.goOffline();
  await page.getByRole('button', { name: 'Interested' }).click();
  await closeJob(job.id);
  await app.goOnline();
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeVisible();
  await captureScreen(page, 'refused-edit');
});
