import { closeJob, createCandidate, createJob } from '@rolelight/dev/src/fixtures';
import { getShardId } from '@rolelight/domain';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp } from './support/renderApp';
import { fillFields, pressButton } from './support/userActions';

// Screen readers skip the snapshot, and so do queries without this option.
const IN_SNAPSHOT = { includeHiddenElements: true };

const getCardName = (job) => new RegExp(`^${job.title},`);
const findJobCard = (job) => screen.findByRole('button', { name: getCardName(job) });
const findSnapshot = async () => within(await screen.findByTestId('home-snapshot', IN_SNAPSHOT));

function waitUntilStored(app, key, text) {
  return waitFor(async () => expect(await app.storage.getItem(key)).toContain(text));
}

/** Opens Home, whose first card is `job`, and waits until the device has stored it. */
async function openHome() {
  const skillName = randomUUID();
  const job = await createJob({ title: `Engineer ${skillName}`, primarySkills: [skillName] });
  const candidate = await createCandidate({ profile: { skills: [skillName], experienceMonthsOverride: 24 } });
  const app = await renderApp({ candidate });
  const snapshotKey = `account/${candidate.uid}/homeSnapshot`;
  await waitUntilStored(app, snapshotKey, job.id);
  await waitUntilStored(app, `jobIndex/${getShardId(job.id)}`, job.id);
  return { app, job, skillName, snapshotKey };
}

/** Restarts `app` with one storage method blocked. Returns the function that unblocks it. */
async function restartWithBlockedMethod(app, methodName) {
  const readStorage = app.storage[methodName];
  let unblockMethod;
  const unblocking = new Promise((resolve) => (unblockMethod = resolve));
  app.storage[methodName] = (keys) => unblocking.then(() => readStorage(keys));
  await app.restart();
  return unblockMethod;
}

const restartUntilSnapshot = (app) => restartWithBlockedMethod(app, 'getAllKeys');
const restartUntilIndexRead = (app) => restartWithBlockedMethod(app, 'multiGet');

describe('the Home snapshot', () => {
  it('shows the first match before the account has opened', async () => {
    const { app, job } = await openHome();

    await restartUntilSnapshot(app);

    expect((await findSnapshot()).getByText(job.title, IN_SNAPSHOT)).toBeOnTheScreen();
  });

  it('is removed once Home has mounted', async () => {
    const { app } = await openHome();
    const continueLaunch = await restartUntilSnapshot(app);
    await findSnapshot();

    continueLaunch();

    await waitFor(() => expect(screen.queryByTestId('home-snapshot', IN_SNAPSHOT)).not.toBeOnTheScreen());
  });

  it('opens a pressed job once the app has started', async () => {
    const { app, job } = await openHome();
    const continueLaunch = await restartUntilSnapshot(app);

    fireEvent.press((await findSnapshot()).getByText(job.title, IN_SNAPSHOT));
    continueLaunch();

    expect(await screen.findByText(job.description)).toBeOnTheScreen();
  });

  it('opens a pressed tab once the app has started', async () => {
    const { app } = await openHome();
    const continueLaunch = await restartUntilSnapshot(app);

    fireEvent.press((await findSnapshot()).getByText('Interviews', IN_SNAPSHOT));
    continueLaunch();

    expect(await screen.findByText('No interviews yet')).toBeOnTheScreen();
  });

  it('ignores the search text of the last visit', async () => {
    const { app, job } = await openHome();
    await fillFields({ 'Search jobs': randomUUID() });
    await screen.findByText('No jobs found');

    await restartUntilSnapshot(app);

    expect((await findSnapshot()).getByText(job.title, IN_SNAPSHOT)).toBeOnTheScreen();
  });

  it('is removed from the device at sign-out', async () => {
    const { app, snapshotKey } = await openHome();
    await app.restart({ path: 'settings' });

    await pressButton('Sign out');
    await pressButton('Sign out');

    await waitFor(async () => expect(await app.storage.getItem(snapshotKey)).toBeNull());
  });

  it.each([
    ['is not JSON', '{"version":1,"val'],
    ['has another shape', '{"version":1,"value":{"cards":[{}]}}'],
  ])('does not keep Home from opening when it %s', async (_description, storedText) => {
    const { app, job, snapshotKey } = await openHome();

    await app.restart({ prepare: () => app.storage.setItem(snapshotKey, storedText) });

    expect(await findJobCard(job)).toBeOnTheScreen();
  });

  it('is not needed for Home to open offline', async () => {
    const { app, job, snapshotKey } = await openHome();
    await app.goOffline();

    await app.restart({ prepare: () => app.storage.removeItem(snapshotKey) });

    expect(await findJobCard(job)).toBeOnTheScreen();
  });
});

describe('Home, while the job index is being read,', () => {
  it("lists the snapshot's jobs", async () => {
    const { app, job } = await openHome();

    await restartUntilIndexRead(app);

    expect(await findJobCard(job)).toBeOnTheScreen();
  });

  it('shows a search without results as loading', async () => {
    const { app } = await openHome();
    await restartUntilIndexRead(app);

    await fillFields({ 'Search jobs': randomUUID() });

    expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('no longer marks a job that was new in the last visit', async () => {
    const { app, skillName, snapshotKey } = await openHome();
    const newJob = await createJob({ title: randomUUID(), primarySkills: [skillName], postedAt: Date.now() });
    await app.restart();
    await within(await findJobCard(newJob)).findByText('New');
    await waitUntilStored(app, snapshotKey, newJob.id);

    await restartUntilIndexRead(app);

    expect(within(await findJobCard(newJob)).queryByText('New')).not.toBeOnTheScreen();
  });

  it('lists a job that has closed only until the index is current', async () => {
    const { app, job } = await openHome();
    await closeJob(job.id);
    const continueLaunch = await restartUntilIndexRead(app);
    await findJobCard(job);

    continueLaunch();

    await waitFor(() => expect(screen.queryByText(job.title)).not.toBeOnTheScreen());
  });
});
