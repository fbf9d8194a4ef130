import { cancelSlot, createInterview, createSlot, setApplicationStatus } from '@rolelight/dev/src/fixtures';
import { cancelSlotInterviews } from '../../src/interviews/cancelSlotInterviews';
import { closeExpiredInterviews } from '../../src/interviews/closeExpiredInterviews';
import { getAdminFirestore } from '../../src/common/firebase';
import { connectClient } from '../support/callables';
import { readDocument, readStatus, waitForDocument } from '../support/documents';
import { createInterviewWithRoom } from '../support/scenarios';

const firestore = getAdminFirestore();

const waitForRoomDeletion = ({ signalPath }) => waitForDocument(signalPath, (signal) => signal === undefined);

describe('when the company cancels an accepted slot', () => {
  let scenario;
  beforeEach(async () => {
    scenario = await createInterviewWithRoom();
    await cancelSlot(scenario.interview.slotId);
    await waitForRoomDeletion(scenario);
  });

  it('cancels the interview and shortlists the application', async () => {
    expect(await scenario.readStatuses()).toEqual({ interview: 'cancelled', application: 'shortlisted' });
  });

  it('keeps a replacement interview when the event is delivered again', async () => {
    const { callFunction } = await connectClient(scenario.candidate);
    await callFunction('acceptSlot', { slotId: (await createSlot(scenario.application)).id });

    await cancelSlotInterviews(firestore, scenario.interview.slotId, Date.now());

    expect(await readStatus('applications', scenario.application.id)).toBe('interview_scheduled');
  });
});

describe('when the company rejects an application with a pending interview', () => {
  let scenario;
  let proposedSlot;
  let earlierInterview;
  beforeAll(async () => {
    scenario = await createInterviewWithRoom();
    proposedSlot = await createSlot(scenario.application);
    earlierInterview = await createInterview(scenario.application, { status: 'completed' });
    await setApplicationStatus(scenario.application.id, 'rejected');
    await waitForRoomDeletion(scenario);
  });

  it('cancels the interview and keeps the rejection', async () => {
    expect(await scenario.readStatuses()).toEqual({ interview: 'cancelled', application: 'rejected' });
  });

  it('cancels the accepted slot', async () => {
    expect(await readStatus('slots', scenario.interview.slotId)).toBe('cancelled');
  });

  it('cancels a proposed slot', async () => {
    expect(await readStatus('slots', proposedSlot.id)).toBe('cancelled');
  });

  it('keeps an earlier round', async () => {
    expect(await readStatus('interviews', earlierInterview.id)).toBe('completed');
    expect(await readStatus('slots', earlierInterview.slotId)).toBe('accepted');
  });
});

describe('closeExpiredInterviews', () => {
  // Earlier than the interviews of every other test, which share the database.
  const TIME_SPAN = { startAt: Date.parse('2001-03-16T14:00Z'), durationMin: 60 };
  const WINDOW_CLOSES_AT = Date.parse('2001-03-16T15:30Z');

  it.each([
    [{ connectedRoles: ['candidate', 'interviewer'] }, { interview: 'completed', application: 'interviewed' }],
    [{ connectedRoles: ['candidate'] }, { interview: 'no_show', application: 'shortlisted' }],
    [
      { connectedRoles: [], status: 'scheduled' },
      { interview: 'no_show', application: 'shortlisted' },
    ],
    [
      { connectedRoles: [], applicationStatus: 'rejected' },
      { interview: 'no_show', application: 'rejected' },
    ],
  ])('ends %j as %j', async (options, expected) => {
    const { readStatuses } = await createInterviewWithRoom({ ...TIME_SPAN, ...options });

    await closeExpiredInterviews(firestore, WINDOW_CLOSES_AT + 1);

    expect(await readStatuses()).toEqual(expected);
  });

  it('keeps an interview in the last millisecond of its join window', async () => {
    const { readStatuses } = await createInterviewWithRoom(TIME_SPAN);

    await closeExpiredInterviews(firestore, WINDOW_CLOSES_AT);

    expect(await readStatuses()).toEqual({ interview: 'live', application: 'interview_scheduled' });
  });

  it('removes the room documents', async () => {
    const { signalPath } = await createInterviewWithRoom(TIME_SPAN);

    await closeExpiredInterviews(firestore, WINDOW_CLOSES_AT + 1);

    expect(await readDocument(signalPath)).toBeUndefined();
  });
});
