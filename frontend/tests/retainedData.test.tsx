import { connectTestClient } from '@rolelight/dev/src/emulators/connectTestClient';
import { createCandidate, getAdminAuth, readRecord, type TestUser } from '@rolelight/dev/src/fixtures';
import { DAY_MS, deleteAccountContract, profileSchema, SECOND_MS } from '@rolelight/domain';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setTimeout as sleep } from 'node:timers/promises';
import { removeDataOfDeletedAccounts } from '../src/data/session/retainedData';
import { callFunction } from '../src/services/core/callFunction';
import { renderApp, type TestApp } from './support/renderApp';
import { fillFields, pressButton } from './support/userActions';

const NEW_PASSWORD = 'changed-password';

async function listAccountKeys({ storage }: TestApp, { uid }: TestUser) {
  return (await storage.getAllKeys()).filter((key) => key.includes(uid));
}

const getProbeKey = ({ uid }: TestUser) => `account/${uid}/deletionProbeId`;

async function openOfflineApp(candidate: TestUser, screenText: string, path?: string) {
  const app = await renderApp({ candidate, path });
  await screen.findByText(screenText);
  await waitFor(async () => expect(await listAccountKeys(app, candidate)).toContain(getProbeKey(candidate)));
  await app.goOffline();
  return app;
}

async function saveUnsentCity(city: string) {
  const candidate = await createCandidate();
  const app = await openOfflineApp(candidate, 'City', 'profile/edit/basics');
  await fillFields({ City: city });
  await pressButton('Save');
  await screen.findAllByText(/1 change waiting/);
  return { app, candidate };
}

async function deleteAccount(candidate: TestUser) {
  const { functions } = await connectTestClient(candidate);
  await callFunction(functions, deleteAccountContract, null);
  await deleteApp(functions.app);
}

async function changePassword({ uid }: TestUser) {
  // Auth revokes the tokens that were issued in an earlier second.
  await sleep(SECOND_MS);
  await getAdminAuth().updateUser(uid, { password: NEW_PASSWORD });
}

async function restartWithEndedSession(app: TestApp) {
  // Unmounted before the connection returns, so that the previous launch learns nothing from the server.
  await cleanupAsync();
  await app.goOnline();
  const { videoFiles } = app.services;
  await app.restart({ prepare: ({ services }) => (services.videoFiles = videoFiles) });
  await screen.findByText('Welcome back');
}

async function signInAndWaitForCity({ uid, email }: TestUser, city: string) {
  await fillFields({ 'E-mail': email, Password: NEW_PASSWORD });
  await pressButton('Sign in');
  await waitFor(async () => expect((await readRecord('profiles', uid, profileSchema)).city).toBe(city));
}

describe('an account that was deleted while the app was closed', () => {
  it('loses its unsent edit at the next launch', async () => {
    const { app, candidate } = await saveUnsentCity('Oslo');
    await deleteAccount(candidate);

    await restartWithEndedSession(app);

    await waitFor(async () => expect(await listAccountKeys(app, candidate)).toEqual([]));
  });

  it('loses its recorded clip at the next launch', async () => {
    const candidate = await createCandidate({ profile: { setupStep: 'introVideo' } });
    const app = await openOfflineApp(candidate, 'Record video');
    const { videoControls } = app.services;
    videoControls.setNextClip();
    await pressButton('Record video');
    await screen.findByText('Use this video');
    await deleteAccount(candidate);

    await restartWithEndedSession(app);

    await waitFor(() => expect(videoControls.countLocalFiles()).toBe(0));
  });

  it('loses the unsent edit of a session that had expired before the deletion', async () => {
    const { app, candidate } = await saveUnsentCity('Oslo');
    await changePassword(candidate);
    await restartWithEndedSession(app);
    await deleteAccount({ ...candidate, password: NEW_PASSWORD });

    await app.restart({ candidate: await createCandidate() });

    await waitFor(async () => expect(await listAccountKeys(app, candidate)).toEqual([]));
  });
});

describe('an account whose password was changed while the app was closed', () => {
  it('sends its unsent edit after a sign-in one year later', async () => {
    const { app, candidate } = await saveUnsentCity('Oslo');
    await changePassword(candidate);
    await restartWithEndedSession(app);
    app.clock.advanceTime(365 * DAY_MS);

    await removeDataOfDeletedAccounts(app.services);

    await signInAndWaitForCity(candidate, 'Oslo');
  });

  it('keeps its unsent edit when the server is unreachable', async () => {
    const { app, candidate } = await saveUnsentCity('Oslo');
    await changePassword(candidate);
    await restartWithEndedSession(app);
    await app.goOffline();

    await removeDataOfDeletedAccounts(app.services);

    expect(await listAccountKeys(app, candidate)).toContain(`account/${candidate.uid}/editQueue`);
  });
});

describe('an unsent edit that was stored without a deletion probe', () => {
  async function expireSessionWithoutProbe() {
    const { app, candidate } = await saveUnsentCity('Oslo');
    await app.storage.removeItem(getProbeKey(candidate));
    await changePassword(candidate);
    await restartWithEndedSession(app);
    await waitFor(async () => expect(await app.storage.getItem(`account/${candidate.uid}/retainedAt`)).not.toBeNull());
    return { app, candidate };
  }

  it('is sent after a sign-in 89 days later', async () => {
    const { app, candidate } = await expireSessionWithoutProbe();
    app.clock.advanceTime(89 * DAY_MS);

    await removeDataOfDeletedAccounts(app.services);

    await signInAndWaitForCity(candidate, 'Oslo');
  });

  it('is removed after 90 days', async () => {
    const { app, candidate } = await expireSessionWithoutProbe();
    app.clock.advanceTime(90 * DAY_MS);

    await app.restart();

    await waitFor(async () => expect(await listAccountKeys(app, candidate)).toEqual([]));
  });
});
