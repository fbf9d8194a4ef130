import { createCandidate, getAdminFirestore, queryRecords, readRecord } from '@rolelight/dev/src/fixtures';
import { DAY_MS, introVideoSchema, profileSchema } from '@rolelight/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deleteAccountElsewhere } from '../support/deleteAccountElsewhere';
import { renderApp, type TestApp } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

async function openVideoStep() {
  const candidate = await createCandidate({ profile: { setupStep: 'introVideo' } });
  return { candidate, uid: candidate.uid, app: await renderApp({ candidate }) };
}

async function uploadClip(app: TestApp, clip = { content: 'first', durationMs: 60_000 }) {
  app.services.videoControls.setNextClip(clip);
  await pressButton('Choose from library');
  await pressButton('Use this video');
}

async function startStalledUpload(app: TestApp) {
  app.services.videoControls.faults.nextUploadFault = 'stall';
  await uploadClip(app);
  await screen.findByText('50%');
}

async function readVideoStatuses(uid: string) {
  return (await queryRecords('introVideos', { profileId: uid }, introVideoSchema)).map(({ status }) => status).sort();
}

function waitForVideoStatuses(uid: string, statuses: string[]) {
  return waitFor(async () => expect(await readVideoStatuses(uid)).toEqual(statuses));
}

async function readVideoId(uid: string) {
  return (await readRecord('profiles', uid, profileSchema)).introVideoId;
}

async function openCaptureSheet() {
  const candidate = await createCandidate();
  const app = await renderApp({ candidate, path: 'profile' });
  await pressButton('Add a video');
  return { uid: candidate.uid, app };
}

async function openProfileWithVideo() {
  const { uid, app } = await openCaptureSheet();
  await uploadClip(app);
  await waitForVideoStatuses(uid, ['ready']);
  return { uid, app, controls: app.services.videoControls };
}

async function failPlayback(positionSec: number) {
  const surface = await screen.findByTestId('video-surface');
  await act(async () => fireEvent(surface, 'error', positionSec));
}

describe('the Intro Video step', () => {
  it('acceptance check 5: video length limit', async () => {
    const { app } = await openVideoStep();
    app.services.videoControls.setNextClip({ durationMs: 10_000 });

    await pressButton('Choose from library');

    expect(await screen.findByText('Video must be 15–120 seconds')).toBeOnTheScreen();
    expect(screen.queryByText('Use this video')).toBeNull();
  });

  it('acceptance check 6: video upload retry', async () => {
    const { uid, app } = await openVideoStep();
    await startStalledUpload(app);

    await app.goOffline();
    expect(await screen.findByText('Failed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();

    await app.goOnline();
    await pressButton('Retry');
    expect(await screen.findByText('Ready')).toBeOnTheScreen();
    await waitForVideoStatuses(uid, ['ready']);
  });

  it('shows an upload as failed after the app was killed', async () => {
    const { uid, app } = await openVideoStep();
    await startStalledUpload(app);

    await app.restart();

    expect(await screen.findByText(/The app closed before the upload finished/)).toBeOnTheScreen();
    await waitForVideoStatuses(uid, ['failed']);
  });

  it('publishes a failed upload whose record the server has deleted as abandoned', async () => {
    const { uid, app } = await openVideoStep();
    app.services.videoControls.faults.nextUploadFault = 'drop';
    await uploadClip(app);
    await waitForVideoStatuses(uid, ['failed']);
    const [{ id }] = await queryRecords('introVideos', { profileId: uid }, introVideoSchema);
    app.clock.advanceTime(30 * DAY_MS);
    await getAdminFirestore().doc(`introVideos/${id}`).delete();

    await pressButton('Retry');

    await waitForVideoStatuses(uid, ['ready']);
  });

  it('says that uploading needs a connection', async () => {
    const { app } = await openVideoStep();
    app.services.videoControls.setNextClip();
    await pressButton('Record video');

    await app.goOffline();

    expect(await screen.findByText('Uploading needs a connection.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Use this video' })).toBeDisabled();
  });

  it('opens the system settings after the camera permission was denied', async () => {
    const { app } = await openVideoStep();
    app.services.videoPicker.recordVideo.mockResolvedValueOnce({ status: 'camera-denied' });

    await pressButton('Record video');
    await pressButton('Open settings');

    expect(app.services.openSystemSettings).toHaveBeenCalledTimes(1);
  });
});

describe('an unsent recording', () => {
  async function recordClip() {
    const { candidate, app } = await openVideoStep();
    app.services.videoControls.setNextClip();
    await pressButton('Record video');
    await screen.findByRole('button', { name: 'Use this video' });
    return { candidate, app };
  }

  it('waits for the next sign-in when the session expires', async () => {
    const { candidate, app } = await recordClip();

    await app.services.firebase.auth.signOut();
    await fillFields({ 'E-mail': candidate.email, Password: candidate.password });
    await pressButton('Sign in');
    await pressButton('Use this video');

    await waitForVideoStatuses(candidate.uid, ['ready']);
  });

  it('is removed when another device deletes the account', async () => {
    const { candidate, app } = await recordClip();

    await deleteAccountElsewhere(app, candidate);

    await waitFor(() => expect(app.services.videoControls.countLocalFiles()).toBe(0));
  });
});

describe('replacing the video', () => {
  it('keeps the old video while the new one has failed', async () => {
    const { uid, app, controls } = await openProfileWithVideo();
    const oldVideoId = await readVideoId(uid);
    controls.faults.nextUploadFault = 'refusal';

    await pressButton('Re-record');
    await uploadClip(app, { content: 'second', durationMs: 30_000 });

    await waitForVideoStatuses(uid, ['failed', 'ready']);
    expect(await readVideoId(uid)).toBe(oldVideoId);
    expect(controls.listStoredContents()).toEqual(['compressed first']);
  });

  it('deletes the old file although the first deletion fails', async () => {
    const { uid, app, controls } = await openProfileWithVideo();
    controls.faults.failsNextDeletion = true;

    await pressButton('Re-record');
    await uploadClip(app, { content: 'second', durationMs: 30_000 });

    await waitFor(() => expect(controls.listStoredContents()).toEqual(['compressed second']));
    const deletions = getAdminFirestore().collection(`profiles/${uid}/mediaDeletions`);
    await waitFor(async () => expect((await deletions.get()).size).toBe(0));
  });
});

describe('deleting the video', () => {
  it('removes the record and the file once the app is online again', async () => {
    const { uid, app, controls } = await openProfileWithVideo();
    await app.goOffline();

    await pressButton('Delete intro video');
    await pressButton('Delete video');
    await screen.findByText('Add a video');
    await app.goOnline();

    await waitFor(() => expect(controls.listStoredContents()).toEqual([]));
    expect(await readVideoStatuses(uid)).toEqual([]);
    expect(await readVideoId(uid)).toBeNull();
  });
});

describe('playback', () => {
  it('renews the URL after a player error and resumes at the same position', async () => {
    const { app } = await openProfileWithVideo();
    await pressButton('Play intro video');
    await screen.findByTestId('video-surface');
    jest.spyOn(app.services.mediaStore, 'getPlaybackUrl').mockResolvedValueOnce('file:///renewed.mp4');

    await failPlayback(42);

    await waitFor(() =>
      expect(screen.getByTestId('video-surface').props).toMatchObject({
        uri: 'file:///renewed.mp4',
        startPositionSec: 42,
      }),
    );
  });

  it('shows an error when the renewed URL fails too', async () => {
    await openProfileWithVideo();
    await pressButton('Play intro video');
    await failPlayback(42);
    await waitFor(() => expect(screen.getByTestId('video-surface')).toHaveProp('startPositionSec', 42));

    await failPlayback(42);

    expect(await screen.findByText("Couldn't play your video")).toBeOnTheScreen();
  });

  it('unmounts the player when its screen loses the focus', async () => {
    await openProfileWithVideo();
    await pressButton('Play intro video');
    await screen.findByTestId('video-surface');

    await pressButton('Settings');

    await waitFor(() => expect(screen.queryByTestId('video-surface', { includeHiddenElements: true })).toBeNull());
  });
});

describe('leaving the screen during an upload', () => {
  it('lets the upload finish', async () => {
    const { app } = await openCaptureSheet();
    const { compress } = app.services.videoCompressor;
    let finishCompression = () => {};
    compress.mockImplementationOnce(
      (...args) => new Promise((resolve) => (finishCompression = () => resolve(compress(...args)))),
    );
    await uploadClip(app);
    await screen.findByText('Processing');

    await pressButton('Settings');
    await act(async () => finishCompression());

    expect(await screen.findByText('Your intro video is on your profile')).toBeOnTheScreen();
  });

  it('and signing out removes the clip from the device', async () => {
    const { app } = await openCaptureSheet();
    await startStalledUpload(app);

    await pressButton('Settings');
    await pressButton('Sign out');
    await pressButton('Discard changes and sign out');

    await waitFor(() => expect(app.services.videoControls.countLocalFiles()).toBe(0));
  });
});
