import {
  createApplication,
  createCandidate,
  createJob,
  getAdminFirestore,
  setApplicationStatus,
  writeRecord,
} from '@rolelight/dev/src/fixtures';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signOut } from 'firebase/auth';
import { deleteAccountElsewhere } from './support/deleteAccountElsewhere';
import { renderApp } from './support/renderApp';
import { fillFields, pressButton } from './support/userActions';

async function submitDeletionForm(confirmation, password, buttonName = 'Delete my account') {
  await fillFields({ 'Type DELETE to confirm': confirmation, 'Your password': password });
  await pressButton(buttonName);
}

async function signOutFromSettings() {
  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');
  await screen.findByText('Welcome back');
}

async function readProfile({ uid }) {
  return (await getAdminFirestore().doc(`profiles/${uid}`).get()).data();
}

async function renderAppWithUnsentCity(candidate, city) {
  const app = await renderApp({ candidate, path: 'profile/edit/basics' });
  const cityField = await screen.findByLabelText('City');
  await app.goOffline();
  fireEvent.changeText(cityField, city);
  await pressButton('Save');
  await screen.findAllByText(/1 change waiting/);
  return app;
}

describe('sign-out', () => {
  it('removes every key of the account from the device', async () => {
    const candidate = await createCandidate();
    const app = await renderApp({ candidate, path: 'settings' });

    await signOutFromSettings();

    await waitFor(async () => {
      const entries = await app.storage.multiGet(await app.storage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain(candidate.uid);
    });
  });

  it('stays signed out when the app is killed while Auth waits on a stalled network', async () => {
    const app = await renderApp({ candidate: await createCandidate() });
    await screen.findByText('Matched jobs');
    app.stallNetwork();
    await app.restart({ path: 'settings' });
    await signOutFromSettings();

    const entriesAtKill = await app.storage.multiGet(await app.storage.getAllKeys());
    // Unlike a killed process, this Auth instance continues, so its later writes are undone.
    await app.goOnline();
    await signOut(app.services.firebase.auth);

    await app.restart({ prepare: () => Promise.all(entriesAtKill.map((entry) => app.storage.setItem(...entry))) });

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('warns about a waiting change', async () => {
    const app = await renderAppWithUnsentCity(await createCandidate(), 'Oslo');
    await app.restart({ path: 'settings' });

    await pressButton('Sign out');

    expect(await screen.findByText('1 change not sent yet')).toBeOnTheScreen();
  });
});

describe('session', () => {
  it('sends an edit after the next sign-in when the session expired before it was sent', async () => {
    const candidate = await createCandidate();
    const app = await renderAppWithUnsentCity(candidate, 'Oslo');
    await signOut(app.services.firebase.auth);
    await screen.findByText('Welcome back');
    await app.goOnline();

    await app.restart({ candidate });

    await waitFor(async () => expect((await readProfile(candidate)).city).toBe('Oslo'));
  });

  it('opens the profile from the server when every stored value is corrupt', async () => {
    const app = await renderApp({ candidate: await createCandidate(), path: 'profile' });
    await screen.findAllByText('Maya Okafor');
    async function corruptStorage({ storage }) {
      const appKeys = (await storage.getAllKeys()).filter((key) => /^(account|jobIndex)\//.test(key));
      await Promise.all(appKeys.map((key) => storage.setItem(key, '{"version":1,"val')));
    }

    await app.restart({ path: 'profile', prepare: corruptStorage });

    expect(await screen.findByRole('heading', { name: 'Maya Okafor' })).toBeOnTheScreen();
  });

  it('offers Retry instead of the wizard when the profile was never loaded and the device is offline', async () => {
    await renderApp({ candidate: await createCandidate(), prepare: (app) => app.goOffline() });

    expect(await screen.findByText("Couldn't load your profile")).toBeOnTheScreen();
  });
});

describe('profile visibility', () => {
  it('does not offer matched jobs before the wizard is finished', async () => {
    const candidate = await createCandidate({ profile: { setupStep: 'basics' } });
    await renderApp({ candidate, path: 'settings/visibility' });

    await screen.findByText('Only you can see your profile');

    expect(screen.queryByText('See matched jobs')).not.toBeOnTheScreen();
  });

  it('drops a company when it rejects the application', async () => {
    const candidate = await createCandidate();
    const application = await createApplication(candidate, await createJob());
    await renderApp({ candidate, path: 'settings/visibility' });
    await screen.findByText('1 company can see your profile, salary and intro video');

    await setApplicationStatus(application.id, 'rejected');

    expect(await screen.findByText('Only you can see your profile')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  it('requires the word DELETE', async () => {
    const candidate = await createCandidate();
    await renderApp({ candidate, path: 'settings/delete-account' });

    await submitDeletionForm('remove', candidate.password);

    expect(await screen.findByText('Type DELETE in capital letters')).toBeOnTheScreen();
  });

  it('requires the right password', async () => {
    await renderApp({ candidate: await createCandidate(), path: 'settings/delete-account' });

    await submitDeletionForm('DELETE', 'wrong-password');

    expect(await screen.findByText("That password isn't right")).toBeOnTheScreen();
  });

  it('deletes the profile', async () => {
    const candidate = await createCandidate();
    await renderApp({ candidate, path: 'settings/delete-account' });

    await submitDeletionForm('DELETE', candidate.password);

    await screen.findByText('Welcome back');
    expect(await readProfile(candidate)).toBeUndefined();
  });

  it('signs out when another device has deleted the account', async () => {
    const candidate = await createCandidate();
    const app = await renderApp({ candidate });

    await deleteAccountElsewhere(app, candidate);

    expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
  });

  it('reports a wrong password when finishing an interrupted deletion', async () => {
    const candidate = await createCandidate();
    await writeRecord('accountDeletions', { id: candidate.uid, expiresAt: null });
    await renderApp({ candidate });

    await submitDeletionForm('DELETE', 'wrong-password', 'Finish deleting');

    expect(await screen.findByText("That password isn't right")).toBeOnTheScreen();
  });

  it('finishes an interrupted deletion after sign-in', async () => {
    const candidate = await createCandidate();
    await writeRecord('accountDeletions', { id: candidate.uid, expiresAt: null });
    await renderApp({ candidate });

    await submitDeletionForm('DELETE', candidate.password, 'Finish deleting');

    await screen.findByText('Welcome back');
    expect(await readProfile(candidate)).toBeUndefined();
  });
});
