import type { Page } from '@playwright/test';
import { getLostPeerReportPath, getParticipantsPath, MINUTE_MS } from '@rolelight/domain';
import { createCandidate, createJoinableInterview, getAdminFirestore } from '../dev/src/fixtures';
import { joinAsInterviewer as admitStandInInterviewer } from '../dev/src/services/room/interviewerStandIn';
import { pressButton } from './support/controls';
import { test as base } from './support/room/callTest';
import { listOpenTracks, sampleIncomingMedia } from './support/room/mediaProbe';
import { expect } from './support/test';

function expectIncomingMedia(page: Page, ...expectedMedia: string[]) {
  return expect.poll(() => sampleIncomingMedia(page)).toEqual(expectedMedia);
}

const test = base.extend<{ call: { interviewerPage: Page; roomName: string } }>({
  call: async ({ page, openRoom, joinAsInterviewer }, provideFixture) => {
    const { candidate, interview } = await createJoinableInterview();
    const interviewerPage = await joinAsInterviewer(interview);
    await expect(interviewerPage.getByText('Waiting for the candidate')).toBeVisible();
    await openRoom(candidate, interview);
    await pressButton(page, 'Join now');
    await expect(page.getByRole('timer')).toBeVisible();
    await provideFixture({ interviewerPage, roomName: interview.roomName });
  },
});

test('carries video and sound in both directions', async ({ page, call }) => {
  await expectIncomingMedia(page, 'video and sound');
  await expectIncomingMedia(call.interviewerPage, 'video and sound');
});

test('connects a waiting candidate and two interviewers to each other', async ({
  page,
  openRoom,
  joinAsInterviewer,
}) => {
  const { candidate, interview } = await createJoinableInterview();
  await openRoom(candidate, interview);
  await pressButton(page, 'Join now');
  await expect(page.getByText('Waiting for the interviewer')).toBeVisible();

  const firstPage = await joinAsInterviewer(interview, 'Priya Raman');
  const secondPage = await joinAsInterviewer(interview, 'Jonas Weber');

  for (const participantPage of [page, firstPage, secondPage]) {
    await expectIncomingMedia(participantPage, 'video and sound', 'video and sound');
  }
  await expect(page.getByText(/^(Priya Raman|Jonas Weber)$/)).toHaveCount(2);
});

test('receives video on a device without a camera', async ({ page, openRoom, joinAsInterviewer }) => {
  const { candidate, interview } = await createJoinableInterview();
  const interviewerPage = await joinAsInterviewer(interview);
  await page.addInitScript(() => {
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = (constraints) =>
      constraints?.video ? Promise.reject(new DOMException('', 'NotFoundError')) : getUserMedia(constraints);
  });
  await openRoom(candidate, interview);

  await pressButton(page, 'Join without camera');

  await expectIncomingMedia(page, 'video and sound');
  await expectIncomingMedia(interviewerPage, 'no video and sound');
});

test('receives no video while a weak connection is switched to audio only', async ({ page, call }) => {
  // Loopback never loses packets, so the browser's report is amended.
  await page.evaluate(() => {
    const [connection] = window.mediaProbe.connections;
    if (!connection) throw new Error('page has no peer connection');
    const getStats = connection.getStats.bind(connection);
    const lossEntry = { type: 'remote-inbound-rtp', kind: 'audio', fractionLost: 0.3 };
    connection.getStats = async () => new Map([...(await getStats()), ['loss', lossEntry]]);
  });

  await pressButton(page, 'Switch to audio only');
  await expectIncomingMedia(page, 'no video and sound');
  await expect(call.interviewerPage.getByLabel('Maya Example, camera off')).toBeVisible();

  await pressButton(page, 'Turn video back on');
  await expectIncomingMedia(page, 'video and sound');
});

test('resumes after the TURN server restarts, still muted', async ({ page, call, turnServer }) => {
  await pressButton(page, 'Mute');
  await turnServer.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  // About 20 s into the outage, by when the browser reports the connection as failed.
  await expect(page.getByText(/^(4[0-5]|3\d) s$/)).toBeVisible();

  await turnServer.start();

  await expect(page.getByText('Reconnecting…')).toBeHidden();
  await expectIncomingMedia(page, 'video and sound');
  await expectIncomingMedia(call.interviewerPage, 'video and silence');
  await expect(page.getByRole('button', { name: 'Unmute' })).toBeVisible();
});

test('resumes in both directions after media and signalling drop together', async ({ app, page, call, turnServer }) => {
  await app.goOffline();
  await turnServer.stop();
  await expect(page.getByText('Reconnecting…')).toBeVisible();

  await turnServer.start();
  await app.goOnline();

  await expectIncomingMedia(page, 'video and sound');
  await expectIncomingMedia(call.interviewerPage, 'video and sound');
});

test('gives up after 60 seconds and rejoins muted with the camera off', async ({ page, call, turnServer }) => {
  await pressButton(page, 'Mute');
  await pressButton(page, 'Turn camera off');
  await turnServer.stop();
  await expect(page.getByText('Connection lost — rejoin')).toBeVisible({ timeout: 90_000 });
  expect(await listOpenTracks(page)).toEqual([]);

  await turnServer.start();
  await expect(call.interviewerPage.getByText('Disconnected: timeout')).toBeVisible();
  await pressButton(page, 'Rejoin');
  await pressButton(call.interviewerPage, 'Join now');

  await expectIncomingMedia(page, 'video and sound');
  await expect(call.interviewerPage.getByLabel('Maya Example, muted, camera off')).toBeVisible();
  expect(await listOpenTracks(page)).toEqual(['audio off', 'video off']);
});

test('admits a replacement for a vanished interviewer and keeps the connected one', async ({
  page,
  openRoom,
  joinAsInterviewer,
}) => {
  const { candidate, interview } = await createJoinableInterview();
  await joinAsInterviewer(interview, 'Lena Fischer');
  // The stand-ins are present but send nothing, like a closed laptop.
  await admitStandInInterviewer(interview.id);
  await admitStandInInterviewer(interview.id);
  const replacementPage = await joinAsInterviewer(interview, 'Omar Haddad');
  await expect(replacementPage.getByRole('alert')).toContainText('room-full');
  await openRoom(candidate, interview);
  await pressButton(page, 'Join now');
  const reportReference = getAdminFirestore().doc(getLostPeerReportPath(interview.roomName, candidate.uid));
  await expect.poll(async () => (await reportReference.get()).exists, { timeout: 90_000 }).toBe(true);

  await pressButton(replacementPage, 'Join now');

  await expect(page.getByLabel(/^(Lena Fischer|Omar Haddad)$/)).toHaveCount(2);
});

test('ignores the signals of the earlier join after the app restarts', async ({ page, call }) => {
  await page.reload();

  await pressButton(page, 'Join now');

  await expectIncomingMedia(page, 'video and sound');
  await expectIncomingMedia(call.interviewerPage, 'video and sound');
});

test('releases the devices and tells the interviewer on leaving', async ({ page, call }) => {
  await pressButton(page, 'Leave');
  await pressButton(page, 'Leave for now');

  await expect(call.interviewerPage.getByText('Waiting for the candidate')).toBeVisible();
  expect(await listOpenTracks(page)).toEqual([]);
});

test('ends the call for everyone and removes the signals on finishing', async ({ page, call }) => {
  await pressButton(page, 'Leave');
  await pressButton(page, 'Finish interview');

  await expect(page.getByText('Interview finished')).toBeVisible();
  await expect(call.interviewerPage.getByText('Disconnected: closed')).toBeVisible();
  // listDocuments also returns a deleted participant that still has signals.
  const participants = getAdminFirestore().collection(getParticipantsPath(call.roomName));
  await expect.poll(() => participants.listDocuments()).toHaveLength(0);
});

test("does not offer another candidate's room", async ({ page, openRoom }) => {
  const { interview } = await createJoinableInterview();

  await openRoom(await createCandidate(), interview);

  await expect(page.getByText("Couldn't find this interview")).toBeVisible();
});

test("refuses a request for another candidate's room", async ({ page, openRoom }) => {
  const outsider = await createJoinableInterview();
  const { interview } = await createJoinableInterview();
  await page.route('**/createRoomAccess', (route) =>
    route.continue({ postData: { data: { interviewId: interview.id } } }),
  );
  await openRoom(outsider.candidate, outsider.interview);

  await pressButton(page, 'Join now');

  await expect(page.getByText('This interview is no longer available.')).toBeVisible();
});

for (const [startOffsetMin, reason] of [
  [30, 'join-window-not-open'],
  [-120, 'join-window-closed'],
] as const) {
  test(`refuses an interviewer with ${reason}`, async ({ joinAsInterviewer }) => {
    const { interview } = await createJoinableInterview({ startAt: Date.now() + startOffsetMin * MINUTE_MS });

    const interviewerPage = await joinAsInterviewer(interview);

    await expect(interviewerPage.getByRole('alert')).toContainText(reason);
  });
}
