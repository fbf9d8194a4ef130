import { getParticipantsPath, MINUTE_MS } from '@rolelight/domain';
import { cancelSlot, createCandidate, createJoinableInterview, updateRecord } from '../../dev/src/fixtures';
import type { FakeCall } from '../../dev/src/services/room/fake/createFakeRoomServices';
import { joinAsInterviewer, leaveAsInterviewer } from '../../dev/src/services/room/interviewerStandIn';
import { captureWhenVisible } from '../support/captureScreen';
import { pressButton } from '../support/controls';
import type { PreviewApp } from '../support/PreviewApp';
import { getRoomPath } from '../support/room/getRoomPath';
import { test } from '../support/test';

declare const fakeCall: FakeCall;

const LONG_NAMES = {
  companyName: 'Internationale Gesellschaft für Medizinische Datenverarbeitung mbH',
  jobTitle: 'Principal Mobile Platform Engineer, Patient Experience and Clinical Integrations',
};

async function openRoom(app: PreviewApp, ...overrides: Parameters<typeof createJoinableInterview>) {
  const { candidate, interview } = await createJoinableInterview(...overrides);
  await app.signIn(candidate, getRoomPath(interview));
  return interview;
}

test('from the device check to the finished interview', async ({ app, page }) => {
  const interview = await openRoom(app);
  await captureWhenVisible(page, 'Ready', 'pre-join');
  await pressButton(page, 'Join now');
  await captureWhenVisible(page, 'Waiting for the interviewer', 'waiting');
  await pressButton(page, 'Leave');
  await captureWhenVisible(page, 'Leave for now', 'leave-sheet');
  await pressButton(page, 'Stay in the room');
  await joinAsInterviewer(interview.id);
  await captureWhenVisible(page, 'Priya Raman', 'call');
  await leaveAsInterviewer(interview.id);
  await captureWhenVisible(page, 'The interviewer has left', 'interviewer-left');
  await pressButton(page, 'Leave');
  await captureWhenVisible(page, 'Finish interview', 'finish-sheet');
  await pressButton(page, 'Finish interview');
  await captureWhenVisible(page, 'Interview finished', 'finished');
});

test('network problems', async ({ app, page }) => {
  const interview = await openRoom(app);
  await joinAsInterviewer(interview.id);
  await pressButton(page, 'Mute');
  await pressButton(page, 'Join now');
  await page.evaluate(() => (fakeCall.network.isWeak = true));
  await captureWhenVisible(page, 'The connection is weak', 'weak-connection');
  await pressButton(page, 'Switch to audio only');
  await captureWhenVisible(page, 'Turn video back on', 'audio-only');
  await pressButton(page, 'Turn video back on');
  await page.evaluate(() => fakeCall.network.setAvailable(false));
  await captureWhenVisible(page, 'Reconnecting…', 'reconnecting');
  await page.clock.setSystemTime(Date.now() + MINUTE_MS);
  await captureWhenVisible(page, 'Connection lost — rejoin', 'connection-lost');
  await app.goOffline();
  await captureWhenVisible(page, 'You need a connection to join.', 'connection-lost-offline');
});

test('several interviewers and the longest names', async ({ app, page }) => {
  const interview = await openRoom(app, {}, LONG_NAMES);
  await captureWhenVisible(page, 'Ready', 'pre-join-longest');
  await pressButton(page, 'Join now');
  await joinAsInterviewer(interview.id);
  await joinAsInterviewer(interview.id);
  await captureWhenVisible(page, 'Jonas Weber', 'two-interviewers');
  await updateRecord(getParticipantsPath(interview.roomName), 'stand-in-interviewer-2', {
    isMicOn: false,
    isCameraOn: false,
  });
  await joinAsInterviewer(interview.id);
  await captureWhenVisible(page, 'Amara', 'three-interviewers');
  await cancelSlot(String(interview.slotId));
  await captureWhenVisible(page, 'Interview cancelled', 'cancelled');
});

test('device problems in "Test my setup"', async ({ app, page }) => {
  const { candidate } = await createJoinableInterview();
  await app.signIn(candidate, '/interviews');
  const both = { microphone: true, camera: true };
  const cases = [
    ['device-check', 'Ready', both, both],
    ['microphone-denied', 'Microphone access is off', { ...both, microphone: false }, both],
    ['camera-denied', 'Camera access is off', { ...both, camera: false }, both],
    ['camera-unavailable', "Can't use your camera", both, { ...both, camera: false }],
  ] as const;
  for (const [stateName, text, permissions, workingDevices] of cases) {
    await page.evaluate((fields) => void Object.assign(fakeCall.devices, fields), { permissions, workingDevices });
    await page.getByRole('button', { name: 'Test my setup' }).click();
    await captureWhenVisible(page, text, stateName);
    await pressButton(page, 'Done');
  }
});

test('before the room opens', async ({ app, page }) => {
  await openRoom(app, { startAt: Date.now() + 30 * MINUTE_MS });
  await captureWhenVisible(page, 'Join opens in', 'not-open');
  await app.goOffline();
  await captureWhenVisible(page, 'You need a connection to join.', 'offline');
});

test('after the room closes', async ({ app, page }) => {
  await openRoom(app, { status: 'no_show' }, { status: 'shortlisted' });
  await captureWhenVisible(page, 'The room has closed', 'closed');
});

test('an unknown interview', async ({ app, page }) => {
  await app.signIn(await createCandidate(), getRoomPath({ id: 'unknown' }));
  await captureWhenVisible(page, "Couldn't find this interview", 'not-found');
});
