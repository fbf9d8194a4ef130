import { applicationSchema, buildApplicationId, PROFILE_LIMITS, profileSchema } from '@rolelight/domain';
import {
  buildProfile,
  closeJob,
  createApplication,
  createCandidate,
  createJob,
  queryRecords,
  readRecord,
  updateRecord,
} from '../dev/src/fixtures';
import { createDemoCandidate } from '../dev/src/seed';
import { getVisibleText, openTab, pressButton } from './support/controls';
import { expect, test } from './support/test';

const readProfile = ({ uid }) => readRecord('profiles', uid, profileSchema);

async function saveBasicsField(page, label, text) {
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Save');
}

/** Feedback follows the interviews, and notes are the last resource that a screen here needs. */
function waitForStoredCopy(page, { uid }) {
  const storageKeys = ['feedback', 'notes'].map((resourceKey) => `account/${uid}/cache/${resourceKey}`);
  return page.waitForFunction((keys) => keys.every((key) => localStorage.getItem(key) !== null), storageKeys);
}

async function pressInterestedOffline(app) {
  const candidate = await createCandidate({ profile: { skills: ['TypeScript'] } });
  const job = await createJob();
  await app.signIn(candidate, `/jobs/${job.id}`);
  await expect(getVisibleText(app.page, job.description)).toBeVisible();
  await waitForStoredCopy(app.page, candidate);
  await app.goOffline();
  await pressButton(app.page, 'Interested');
  return { candidate, job };
}

for (const [networkDescription, disconnectApp] of [
  ['no connection', (app) => app.goOffline()],
  ['a network that passes no traffic', (app) => app.stallTraffic()],
]) {
  test(`a cold start with ${networkDescription} opens every tab from the stored copy`, async ({ app, page }) => {
    const candidate = await createDemoCandidate();
    await app.signIn(candidate);
    await expect(getVisibleText(page, /\d+ matches/)).toBeVisible();
    await waitForStoredCopy(page, candidate);
    await disconnectApp(app);

    await app.open();

    await expect(getVisibleText(page, /\d+ matches/)).toBeVisible();
    await expect(getVisibleText(page, /^Offline · Updated \d\d:\d\d$/)).toBeVisible();
    await openTab(page, 'Applications');
    await expect(getVisibleText(page, 'Shortlisted')).toBeVisible();
    await openTab(page, 'Interviews');
    await expect(getVisibleText(page, 'Next up')).toBeVisible();
    await openTab(page, 'Feedback');
    await expect(getVisibleText(page, 'Across 4 interviews')).toBeVisible();
    await openTab(page, 'Profile');
    await expect(getVisibleText(page, (await readProfile(candidate)).fullName)).toBeVisible();
  });
}

test('an opened job keeps its description offline', async ({ app, page }) => {
  const job = await createJob({ description: 'Own the night train timetable.' });
  await app.signIn(await createCandidate(), `/jobs/${job.id}`);
  await expect(getVisibleText(page, 'Own the night train timetable.')).toBeVisible();
  await app.goOffline();

  await app.open(`/jobs/${job.id}`);

  await expect(getVisibleText(page, 'Own the night train timetable.')).toBeVisible();
});

test('an offline edit survives a restart and is sent on reconnection', async ({ app, page }) => {
  const candidate = await createCandidate();
  await app.signIn(candidate, '/profile/edit/basics');
  await waitForStoredCopy(page, candidate);
  await app.goOffline();
  await saveBasicsField(page, 'City', 'Oslo');
  await expect(getVisibleText(page, /1 change waiting/)).toBeVisible();

  await app.open('/profile');
  await expect(getVisibleText(page, /Oslo/)).toBeVisible();
  await app.goOnline();

  await expect.poll(async () => (await readProfile(candidate)).city).toBe('Oslo');
});

test('Interested and Withdraw made offline are replayed in order', async ({ app, page }) => {
  const { candidate, job } = await pressInterestedOffline(app);
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await app.open(`/applications/${buildApplicationId(candidate.uid, job.id)}`);
  await pressButton(page, 'Withdraw application');
  await pressButton(page, 'Withdraw');
  await expect(getVisibleText(page, /2 changes waiting/)).toBeVisible();

  await app.goOnline();

  await expect
    .poll(() => queryRecords('applications', { profileId: candidate.uid }, applicationSchema))
    .toMatchObject([{ status: 'withdrawn' }]);
});

test('a refused Interested shows its reason and does not block the next edit', async ({ app, page }) => {
  const { candidate, job } = await pressInterestedOffline(app);
  await app.open('/profile/edit/basics');
  await saveBasicsField(page, 'City', 'Oslo');
  await closeJob(job.id);

  await app.goOnline();

  await expect(getVisibleText(page, 'The job is no longer open.')).toBeVisible();
  await expect.poll(async () => (await readProfile(candidate)).city).toBe('Oslo');
});

test('a withdrawal that already reached the server is not reported as refused', async ({ app, page }) => {
  const candidate = await createCandidate();
  const application = await createApplication(candidate, await createJob());
  await app.signIn(candidate, `/applications/${application.id}`);
  await waitForStoredCopy(page, candidate);
  await app.goOffline();
  await pressButton(page, 'Withdraw application');
  await pressButton(page, 'Withdraw');
  await expect(getVisibleText(page, 'Waiting to send')).toBeVisible();
  await updateRecord('applications', application.id, { status: 'withdrawn' });

  await app.goOnline();

  await expect(getVisibleText(page, 'Waiting to send')).toBeHidden();
  await expect(getVisibleText(page, /wasn't withdrawn/)).toBeHidden();
});

test('the reason and 1,500 typed characters of a refused edit survive a restart', async ({ app, page }) => {
  const description = 'Led the migration. '.repeat(79).slice(0, 1500);
  const candidate = await createCandidate({ profile: { experience: [{ role: 'Signal Engineer' }] } });
  await app.signIn(candidate, '/profile/edit/experience');
  await waitForStoredCopy(page, candidate);
  await app.goOffline();
  await pressButton(page, /Signal Engineer/);
  await page.locator('textarea').fill(description);
  await pressButton(page, 'Save role');
  // The rules refuse every write to a profile with too many roles.
  const { experience } = buildProfile({ experience: Array(PROFILE_LIMITS.experienceMaxCount).fill({}) });
  await updateRecord('profiles', candidate.uid, {
    experience: { ...(await readProfile(candidate)).experience, ...experience },
  });
  await app.goOnline();
  await expect(getVisibleText(page, "A change to your experience wasn't saved")).toBeVisible();

  await app.open('/profile/edit/experience');

  await expect(getVisibleText(page, "A change to your experience wasn't saved")).toBeVisible();
  await pressButton(page, /Signal Engineer/);
  await expect(page.locator('textarea')).toHaveValue(description);
});

test('two devices that edit different fields both keep their change', async ({ app, page, createApp }) => {
  const candidate = await createCandidate();
  const otherApp = await createApp();
  await app.signIn(candidate, '/profile/edit/basics');
  await waitForStoredCopy(page, candidate);
  await app.goOffline();
  await saveBasicsField(page, 'City', 'Oslo');
  await otherApp.signIn(candidate, '/profile/edit/basics');
  await saveBasicsField(otherApp.page, 'Headline', 'Payments engineer');
  await expect.poll(async () => (await readProfile(candidate)).headline).toBe('Payments engineer');

  await app.goOnline();

  await expect.poll(() => readProfile(candidate)).toMatchObject({ city: 'Oslo', headline: 'Payments engineer' });
});
