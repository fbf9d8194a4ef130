import {
  cancelSlot,
  createApplicant,
  createApplication,
  createCandidate,
  createFeedback,
  createInterview,
  createJob,
  createSlot,
  getAdminFirestore,
  setApplicationStatus,
} from '@rolelight/dev/src/fixtures';
import { MINUTE_MS, type ApplicationStatus } from '@rolelight/domain';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { renderApp, type TestApp } from './support/renderApp';
import { pressButton, pressControl } from './support/userActions';

const getDeliveredTitles = ({ services }: TestApp) =>
  services.notifier.deliveredNotifications.map(({ title }) => title);

/** Enabling the background task is the last step of a sync. */
function waitForFirstSync({ services }: TestApp) {
  return waitFor(() => expect(services.backgroundTask.isEnabled).toBe(true));
}

async function openSettings(status: ApplicationStatus) {
  const { candidate, application } = await createApplicant(status);
  const app = await renderApp({ candidate, path: 'settings' });
  await waitForFirstSync(app);
  return { app, application, notifier: app.services.notifier };
}

async function openSettingsWithReminders() {
  const { app, application, notifier } = await openSettings('interview_scheduled');
  const slotId = randomUUID();
  await createInterview(application, { slotId });
  await waitFor(() => expect(notifier.scheduledNotifications).toHaveLength(3));
  return { app, slotId, notifier };
}

describe('alerts', () => {
  it('raises none for existing records at the first sign-in', async () => {
    const { app } = await openSettings('offered');

    expect(getDeliveredTitles(app)).toEqual([]);
  });

  it('names no company by default', async () => {
    const { application, notifier } = await openSettings('interested');

    await setApplicationStatus(application.id, 'shortlisted');

    await waitFor(() =>
      expect(notifier.deliveredNotifications).toMatchObject([
        { title: "You've been shortlisted", body: 'Interview times usually come next.' },
      ]),
    );
  });

  it('names the company once the candidate turns that on', async () => {
    const { application, notifier } = await openSettings('interested');
    await pressControl('switch', 'Show company names');
    // Shortlisting starts a slot listener, during which the emulator can miss the creation of the settings document.
    const settingsReference = getAdminFirestore().doc(`profiles/${application.profileId}/settings/notifications`);
    await waitFor(async () => expect((await settingsReference.get()).exists).toBe(true));

    await setApplicationStatus(application.id, 'shortlisted');

    await waitFor(() => expect(notifier.deliveredNotifications[0]?.body).toContain('Kestrel Pay'));
  });

  it("does not repeat a listener's alert in the background task", async () => {
    const { app, application } = await openSettings('interested');
    await setApplicationStatus(application.id, 'shortlisted');
    await waitFor(() => expect(getDeliveredTitles(app)).toHaveLength(1));
    await cleanupAsync();
    await createSlot(application);

    await app.services.backgroundTask.runIfEnabled();

    expect(getDeliveredTitles(app)).toEqual(["You've been shortlisted", 'Choose an interview time']);
  });

  it("does not repeat the background task's alert when the app opens", async () => {
    const { app, application } = await openSettings('interested');
    await cleanupAsync();
    await setApplicationStatus(application.id, 'shortlisted');
    await app.services.backgroundTask.runIfEnabled();
    const backgroundTitles = getDeliveredTitles(app);

    await app.restart({ prepare: ({ services }) => (services.notifier.permission = 'granted') });
    await waitForFirstSync(app);

    expect([backgroundTitles, getDeliveredTitles(app)]).toEqual([["You've been shortlisted"], []]);
  });
});

describe('reminders', () => {
  it('skips past reminders and converts the rest to a device clock that is 15 minutes fast', async () => {
    const { candidate, application } = await createApplicant('interview_scheduled');
    const { startAt } = await createInterview(application, { startAt: Date.now() + 45 * MINUTE_MS });

    const { services } = await renderApp({ candidate, prepare: ({ clock }) => clock.advanceTime(15 * MINUTE_MS) });

    const getMinutesAfterStart = ({ triggerAt }: { triggerAt: number }) =>
      Math.round((triggerAt - startAt) / MINUTE_MS);
    await waitFor(() => expect(services.notifier.scheduledNotifications.map(getMinutesAfterStart)).toEqual([5]));
  });

  it('removes them when the company cancels the slot', async () => {
    const { slotId, notifier } = await openSettingsWithReminders();

    await cancelSlot(slotId);

    await waitFor(() => expect(notifier.scheduledNotifications).toEqual([]));
  });

  it('removes them when their toggle is turned off', async () => {
    const { notifier } = await openSettingsWithReminders();

    await pressControl('switch', 'Interview reminders');

    await waitFor(() => expect(notifier.scheduledNotifications).toEqual([]));
  });

  it('removes them when the session ends', async () => {
    const { app, notifier } = await openSettingsWithReminders();

    await app.services.firebase.auth.signOut();

    await waitFor(() => expect(notifier.scheduledNotifications).toEqual([]));
  });
});

describe('taps', () => {
  it('opens the application while the app runs', async () => {
    const { application, notifier } = await openSettings('offered');

    notifier.emitTap({ type: 'application', id: application.id });

    expect(await screen.findByText('You received an offer')).toBeOnTheScreen();
  });

  it('opens the feedback from a cold start', async () => {
    const { candidate, application } = await createApplicant('interviewed');
    const interview = await createInterview(application, { status: 'completed' });
    const { id } = await createFeedback(interview, { comments: 'Strong answers throughout.' });

    await renderApp({ candidate, prepare: ({ services }) => services.notifier.emitTap({ type: 'feedback', id }) });

    expect(await screen.findByText('Strong answers throughout.')).toBeOnTheScreen();
  });
});

describe('permission', () => {
  it('is requested with the first application and not before', async () => {
    const candidate = await createCandidate();
    const { services } = await renderApp({ candidate, path: 'applications' });
    await screen.findByText('No applications yet');
    expect(services.notifier.promptCount).toBe(0);

    await createApplication(candidate, await createJob());

    await waitFor(() => expect(services.notifier.promptCount).toBe(1));
  });

  it('leads to the system settings after a denial', async () => {
    const { candidate } = await createApplicant('interested');
    const app = await renderApp({
      candidate,
      path: 'settings',
      prepare: ({ services }) => (services.notifier.promptResult = 'blocked'),
    });

    await pressButton('Open settings');

    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});
