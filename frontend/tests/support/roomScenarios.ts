import { createJoinableInterview } from '@rolelight/dev/src/fixtures';
import { joinAsInterviewer } from '@rolelight/dev/src/services/room/interviewerStandIn';
import { screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export async function openRoom({ prepare, interviewOverrides } = {}) {
  const { candidate, interview } = await createJoinableInterview(interviewOverrides);
  const app = await renderApp({ candidate, path: `interviews/${interview.id}/room`, prepare });
  const { devices, network } = app.services.fakeCall;
  const listOpenTracks = () =>
    [...devices.openStreams]
      .flatMap((stream) => stream.getTracks())
      .map(({ kind, enabled }) => `${kind} ${enabled ? 'on' : 'off'}`);
  return { app, interview, devices, network, listOpenTracks };
}

export async function joinRoom(options?) {
  const room = await openRoom(options);
  await pressButton('Join now');
  await screen.findByText('Waiting for the interviewer');
  return room;
}

export async function startCall() {
  const room = await joinRoom();
  await joinAsInterviewer(room.interview.id);
  await screen.findByLabelText('Priya Raman');
  return room;
}

export async function dropCall({ app, network }, durationMs) {
  network.setAvailable(false);
  await screen.findByText('Reconnecting…');
  app.clock.advanceTime(durationMs);
}
