import {
  buildApplication,
  cancelSlot,
  completeInterview,
  createApplicant,
  createApplication,
  createCandidate,
  createFeedback,
  createInterview,
  createJob,
  createSlot,
  setApplicationStatus,
  writeRecord,
  writeRecords,
  type TestUser,
} from '@rolelight/dev/src/fixtures';
import { DAY_MS } from '@rolelight/domain';
import { cleanupAsync, screen, waitFor } from '@testing-library/react-native';
import { countFirestoreReads } from './support/countFirestoreReads';
import { renderApp } from './support/renderApp';
import { setAppState } from './support/systemEvents';
import { pressButton } from './support/userActions';

/** Closes the app after its first sync, and runs the first background check. */
async function closeAppAndRunCheck(candidate: TestUser) {
  const app = await renderApp({ candidate });
  const { backgroundTask, notifier } = app.services;
  await waitFor(() => expect(backgroundTask.isEnabled).toBe(true));
  await cleanupAsync();
  await backgroundTask.runIfEnabled();
  return { app, backgroundTask, notifier, getTitles: () => notifier.deliveredNotifications.map(({ title }) => title) };
}

async function createInterviewedApplicant() {
  const { candidate, application } = await createApplicant('interviewed');
  const interview = await createInterview(application, { status: 'completed' });
  await createFeedback(interview);
  return { candidate, application, interview };
}

describe('a later background check', () => {
  it.each([
    ['interested', 'shortlisted', "You've been shortlisted"],
    ['interested', 'rejected', 'Application update'],
    ['interviewed', 'offered', 'You have an offer'],
    ['offered', 'rejected', 'Application update'],
  ] as const)('alerts when an application changes from %s to %s', async (status, nextStatus, title) => {
    const { candidate, application } = await createApplicant(status);
    const { backgroundTask, getTitles } = await closeAppAndRunCheck(candidate);
    await setApplicationStatus(application.id, nextStatus);

    await backgroundTask.runIfEnabled();

    expect(getTitles()).toEqual([title]);
  });

  it('alerts for a further round', async () => {
    const { candidate, application } = await createInterviewedApplicant();
    const { backgroundTask, getTitles } = await closeAppAndRunCheck(candidate);
    await setApplicationStatus(application.id, 'shortlisted');

    await backgroundTask.runIfEnabled();

    expect(getTitles()).toEqual(["You've been shortlisted"]);
  });

  it('alerts for a second feedback that is dated before the first', async () => {
    const { candidate, interview } = await createInterviewedApplicant();
    const { backgroundTask, getTitles } = await closeAppAndRunCheck(candidate);
    await createFeedback(interview, { publishedAt: Date.now() - DAY_MS });

    await backgroundTask.runIfEnabled();

    expect(getTitles()).toEqual(['Your feedback is ready']);
  });

  it('alerts for feedback on a rejected application', async () => {
    const { candidate, application } = await createApplicant('rejected');
    const interview = await createInterview(application, { status: 'completed' });
    await createApplication(candidate, await createJob());
    const { backgroundTask, getTitles } = await closeAppAndRunCheck(candidate);
    await createFeedback(interview);

    await backgroundTask.runIfEnabled();

    expect(getTitles()).toEqual(['Your feedback is ready']);
  });

  it('alerts for both when one application leaves the status interviewed and another enters it', async () => {
    const { candidate, application } = await createInterviewedApplicant();
    const { backgroundTask, getTitles } = await closeAppAndRunCheck(candidate);
    const otherApplication = await createApplication(candidate, await createJob(), { status: 'interview_scheduled' });
    const interview = await createInterview(otherApplication);
    await completeInterview(interview.id);
    await createFeedback(interview);
    await setApplicationStatus(application.id, 'offered');

    await backgroundTask.runIfEnabled();

    expect(getTitles()).toEqual(['You have an offer', 'Your feedback is ready']);
  });

  it('alerts for a cancelled slot of an application that is already interviewed', async () => {
    const { candidate, application } = await createInterviewedApplicant();
    const { backgroundTask, getTitles } = await closeAppAndRunCheck(candidate);
    await createSlot(application, { status: 'cancelled' });

    await backgroundTask.runIfEnabled();

    expect(getTitles()).toEqual(['An interview time was cancelled']);
  });

  it('schedules the reminders of an interview that another device booked', async () => {
    const { candidate, application } = await createApplicant('interview_scheduled');
    const { backgroundTask, notifier } = await closeAppAndRunCheck(candidate);
    await createInterview(application);

    await backgroundTask.runIfEnabled();

    expect(notifier.scheduledNotifications).toHaveLength(3);
  });

  it('removes the reminders of a cancelled slot', async () => {
    const { candidate, application } = await createApplicant('interview_scheduled');
    const { slotId } = await createInterview(application);
    const { backgroundTask, notifier } = await closeAppAndRunCheck(candidate);
    expect(notifier.scheduledNotifications).toHaveLength(3);
    await cancelSlot(slotId);

    await backgroundTask.runIfEnabled();

    expect(notifier.scheduledNotifications).toEqual([]);
  });

  it('disables the task when the last active application is rejected', async () => {
    const { candidate, application } = await createApplicant('interested');
    const { backgroundTask } = await closeAppAndRunCheck(candidate);
    await setApplicationStatus(application.id, 'rejected');

    await backgroundTask.runIfEnabled();

    expect(backgroundTask.isEnabled).toBe(false);
  });

  it('keeps the reminders when the server is unreachable', async () => {
    const { candidate, application } = await createApplicant('interview_scheduled');
    await createInterview(application);
    const { app, backgroundTask, notifier } = await closeAppAndRunCheck(candidate);
    await app.goOffline();

    await backgroundTask.runIfEnabled();

    expect(notifier.scheduledNotifications).toHaveLength(3);
  });

  it('takes 16 reads for 300 applications and 50 feedbacks that have not changed', async () => {
    const candidate = await createCandidate();
    const buildApplications = (length, status) =>
      Array.from({ length }, () => buildApplication({ profileId: candidate.uid, status }));
    await writeRecords('applications', buildApplications(250, 'interested'));
    for (const application of buildApplications(50, 'interviewed')) {
      await writeRecord('applications', application);
      await createFeedback(await createInterview(application, { status: 'completed' }));
    }
    const { backgroundTask } = await closeAppAndRunCheck(candidate);

    const readCount = await countFirestoreReads(() => backgroundTask.runIfEnabled());

    expect(readCount).toBe(16);
  });
});

describe('a background check that wakes a suspended app', () => {
  async function suspendAppAndRunCheck() {
    const { candidate, application } = await createInterviewedApplicant();
    const { services } = await renderApp({ candidate, path: `applications/${application.id}` });
    await waitFor(() => expect(services.backgroundTask.isEnabled).toBe(true));
    await setAppState('background');
    await services.backgroundTask.runIfEnabled();
    return { application, backgroundTask: services.backgroundTask };
  }

  afterEach(() => setAppState('active'));

  it("does not repeat the reads of the app's listeners", async () => {
    const { backgroundTask } = await suspendAppAndRunCheck();

    const readCount = await countFirestoreReads(() => backgroundTask.runIfEnabled());

    expect(readCount).toBe(10);
  });

  it('leaves the app to receive changes again in the foreground', async () => {
    const { application } = await suspendAppAndRunCheck();
    await setAppState('active');

    await setApplicationStatus(application.id, 'offered');

    expect(await screen.findByText('You received an offer')).toBeOnTheScreen();
  });
});

it('leaves no record of a background check on the device after sign-out', async () => {
  const { candidate } = await createInterviewedApplicant();
  const { app } = await closeAppAndRunCheck(candidate);
  await app.restart({ path: 'settings' });

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await waitFor(async () => expect(String(await app.storage.getAllKeys())).not.toContain(candidate.uid));
});
