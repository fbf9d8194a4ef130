import { cancelSlot, createJoinableInterview, getAdminFirestore, updateRecord } from '@rolelight/dev/src/fixtures';
import { joinAsInterviewer, leaveAsInterviewer } from '@rolelight/dev/src/services/room/interviewerStandIn';
import { getParticipantsPath, MINUTE_MS, SECOND_MS } from '@rolelight/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';
import { dropCall, joinRoom, openRoom, startCall } from '../support/roomScenarios';
import { openLink, setAppState } from '../support/systemEvents';
import { pressButton } from '../support/userActions';

async function readInterviewStatus({ id }) {
  return (await getAdminFirestore().doc(`interviews/${id}`).get()).get('status');
}

function denyMicrophone({ services }) {
  services.fakeCall.devices.permissions = { microphone: false, camera: true };
}

it('acceptance check 9: microphone denial', async () => {
  const { candidate, interview } = await createJoinableInterview();
  await renderApp({ candidate, path: 'interviews', prepare: denyMicrophone });

  await pressButton(/^Join/);

  expect(await screen.findByText('Microphone access is off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Join now' })).toBeDisabled();
  expect(await readInterviewStatus(interview)).toBe('scheduled');
});

describe('before joining', () => {
  it('checks the permissions again on return from the system settings', async () => {
    const { devices } = await openRoom({ prepare: denyMicrophone });
    await pressButton('Open settings');

    await setAppState('background');
    devices.permissions = { microphone: true, camera: true };
    await setAppState('active');

    expect(await screen.findByLabelText('Microphone: Ready')).toBeVisible();
  });

  it('reopens the room when the permission change terminated the app', async () => {
    const { app } = await openRoom({ prepare: denyMicrophone });
    await pressButton('Open settings');
    await waitFor(() => expect(app.services.openSystemSettings).toHaveBeenCalled());

    await app.restart();

    expect(await screen.findByRole('button', { name: 'Join now', disabled: false })).toBeVisible();
  });

  it.each(['permissions', 'workingDevices'])('joins with sound only when %s lacks the camera', async (fieldName) => {
    const { listOpenTracks } = await openRoom({
      prepare: ({ services }) => (services.fakeCall.devices[fieldName] = { microphone: true, camera: false }),
    });

    await pressButton('Join without camera');

    await screen.findByText('Waiting for the interviewer');
    expect(listOpenTracks()).toEqual(['audio on']);
  });

  it('joins on time on a phone whose clock is 15 minutes behind', async () => {
    const { interview } = await joinRoom({ prepare: ({ clock }) => clock.advanceTime(-15 * MINUTE_MS) });

    expect(await readInterviewStatus(interview)).toBe('live');
  });

  it('stays open when a clock that was 15 minutes ahead is corrected', async () => {
    const { app } = await openRoom({ prepare: ({ clock }) => clock.advanceTime(15 * MINUTE_MS) });
    await waitFor(async () =>
      expect(await app.storage.getAllKeys()).toContainEqual(expect.stringMatching(/clockOffset$/)),
    );
    await setAppState('background');
    app.clock.advanceTime(-15 * MINUTE_MS);
    await screen.findByRole('button', { name: /^Join opens in/ });

    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Join now' })).toBeVisible();
  });

  it('counts down until the room opens', async () => {
    await openRoom({ interviewOverrides: { startAt: Date.now() + 30 * MINUTE_MS } });

    expect(await screen.findByRole('button', { name: /^Join opens in 19:/ })).toBeDisabled();
  });

  it('says that joining needs a connection', async () => {
    const { app } = await openRoom();
    await screen.findByLabelText('Microphone: Ready');

    await app.goOffline();

    expect(await screen.findByText('You need a connection to join.')).toBeVisible();
  });

  it('releases the devices after "Test my setup"', async () => {
    const { candidate } = await createJoinableInterview();
    const { services } = await renderApp({ candidate, path: 'interviews' });
    await pressButton('Test my setup');
    await screen.findByLabelText('Camera: Ready');

    await pressButton('Done');

    await waitFor(() => expect(services.fakeCall.devices.openStreams.size).toBe(0));
  });
});

describe('in the call', () => {
  it("shows each interviewer's name, mute and camera state", async () => {
    const { interview } = await startCall();
    await joinAsInterviewer(interview.id);

    await updateRecord(getParticipantsPath(interview.roomName), 'stand-in-interviewer-1', {
      isMicOn: false,
      isCameraOn: false,
    });

    expect(await screen.findByLabelText('Priya Raman, muted, camera off')).toBeVisible();
    expect(screen.getByLabelText('Jonas Weber')).toBeVisible();
  });

  it("wraps an interviewer's name instead of truncating it", async () => {
    await startCall();

    expect(screen.getByText('Priya Raman')).not.toHaveProp('numberOfLines');
  });

  it('says when the interviewer has left', async () => {
    const { interview } = await startCall();

    await leaveAsInterviewer(interview.id);

    expect(await screen.findByText('The interviewer has left')).toBeVisible();
  });

  it('offers audio only on a weak connection', async () => {
    const { network, listOpenTracks } = await startCall();

    network.isWeak = true;
    await pressButton('Switch to audio only');

    expect(listOpenTracks()).toEqual(['audio on', 'video off']);
  });

  it('pauses the camera only while the app is in the background', async () => {
    const { listOpenTracks } = await startCall();

    await setAppState('background');
    expect(listOpenTracks()).toEqual(['audio on', 'video off']);

    await setAppState('active');
    expect(listOpenTracks()).toEqual(['audio on', 'video on']);
  });
});

describe('after a drop', () => {
  async function startMutedCallWithoutCamera() {
    const room = await startCall();
    await pressButton('Mute');
    await pressButton('Turn camera off');
    return room;
  }

  async function expectMutedWithoutCamera({ listOpenTracks }) {
    await screen.findByLabelText('Priya Raman');
    expect(screen.getAllByRole('button', { name: /^(Unmute|Turn camera on)$/ })).toHaveLength(2);
    expect(listOpenTracks()).toEqual(['audio off', 'video off']);
  }

  it('stays muted with the camera off through 20 seconds of reconnecting', async () => {
    const room = await startMutedCallWithoutCamera();
    await dropCall(room, 20 * SECOND_MS);

    room.network.setAvailable(true);

    await expectMutedWithoutCamera(room);
  });

  it('stays muted with the camera off through a 70 second drop and a rejoin', async () => {
    const room = await startMutedCallWithoutCamera();
    await dropCall(room, 70 * SECOND_MS);
    await screen.findByText('Connection lost — rejoin');

    room.network.setAvailable(true);
    await pressButton('Rejoin');

    await expectMutedWithoutCamera(room);
  });

  it('keeps reconnecting on return from a long time in the background', async () => {
    const room = await startCall();
    await setAppState('background');
    await dropCall(room, 5 * MINUTE_MS);

    await setAppState('active');

    expect(await screen.findByText(/^(5[0-8]|[1-4]\d) s$/)).toBeVisible();
  });
});

describe('opening another screen during the call', () => {
  it('keeps the call while it asks about a tapped notification', async () => {
    const { app, interview, listOpenTracks } = await startCall();

    app.services.notifier.emitTap({ type: 'interview', id: interview.id });

    await screen.findByText('Leave the interview?');
    expect(listOpenTracks()).toEqual(['audio on', 'video on']);
  });

  it("opens the calendar entry's link once leaving is confirmed", async () => {
    const { interview } = await startCall();
    await openLink(`rolelight://interviews/${interview.id}`);

    await pressButton('Leave for now');

    expect(await screen.findByText('How to prepare')).toBeVisible();
  });
});

describe('leaving', () => {
  it('stays in the room when the confirmation is dismissed', async () => {
    const { listOpenTracks } = await joinRoom();

    await pressButton('Leave');
    await pressButton('Stay in the room');

    expect(listOpenTracks()).toEqual(['audio on', 'video on']);
  });

  it('releases the devices and keeps the interview open', async () => {
    const { interview, listOpenTracks } = await startCall();

    await pressButton('Leave');
    await pressButton('Leave for now');

    await waitFor(() => expect(listOpenTracks()).toEqual([]));
    expect(await readInterviewStatus(interview)).toBe('live');
  });

  it('offers no finish before an interviewer has joined', async () => {
    await joinRoom();

    await pressButton('Leave');

    await screen.findByText('Leave the interview?');
    expect(screen.queryByRole('button', { name: 'Finish interview' })).toBeNull();
  });

  it('completes the interview on finishing', async () => {
    const { interview } = await startCall();

    await pressButton('Leave');
    await pressButton('Finish interview');

    await screen.findByText('Interview finished');
    expect(await readInterviewStatus(interview)).toBe('completed');
  });

  it.each([
    ['the company cancels', 'Interview cancelled', ({ interview }) => cancelSlot(interview.slotId)],
    ['the join window closes', 'The room has closed', ({ app }) => app.clock.advanceTime(76 * MINUTE_MS)],
    [
      'another device joins',
      'You joined on another device',
      ({ interview }) =>
        updateRecord(getParticipantsPath(interview.roomName), interview.profileId, { sessionId: 'other' }),
    ],
  ])('releases the devices when %s', async (_name, expectedTitle, endCall) => {
    const room = await startCall();

    await endCall(room);

    await screen.findByText(expectedTitle);
    await waitFor(() => expect(room.listOpenTracks()).toEqual([]));
  });
});
