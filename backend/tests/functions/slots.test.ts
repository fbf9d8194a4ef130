import { createApplicant, createCandidate, createSlot, queryRecords } from '@rolelight/dev/src/fixtures';
import { interviewSchema, MINUTE_MS } from '@rolelight/domain';
import { connectClient, getRefusalReason } from '../support/callables';
import { readStatus } from '../support/documents';

async function createScenario({ applicationStatus = 'shortlisted', slotFields = {} } = {}) {
  const { candidate, application } = await createApplicant(applicationStatus);
  const { callFunction } = await connectClient(candidate);
  return {
    application,
    slot: await createSlot(application, slotFields),
    otherSlot: await createSlot(application),
    acceptSlot: ({ id }) => callFunction('acceptSlot', { slotId: id }),
    declineSlot: ({ id }) => callFunction('declineSlot', { slotId: id }),
  };
}

const readSlotStatuses = (...slots) => Promise.all(slots.map(({ id }) => readStatus('slots', id)));
const readInterviews = ({ id }) => queryRecords('interviews', { applicationId: id }, interviewSchema);

describe('accepting a proposed slot', () => {
  let scenario;
  let response;
  beforeAll(async () => {
    scenario = await createScenario();
    response = await scenario.acceptSlot(scenario.slot);
  });

  it('declines the other slots', async () => {
    expect(await readSlotStatuses(scenario.slot, scenario.otherSlot)).toEqual(['accepted', 'declined']);
  });

  it('sets the application to interview_scheduled', async () => {
    expect(await readStatus('applications', scenario.application.id)).toBe('interview_scheduled');
  });

  it("creates an interview at the slot's time", async () => {
    const { id: slotId, startAt } = scenario.slot;

    expect(await readInterviews(scenario.application)).toMatchObject([
      { id: response.interviewId, slotId, startAt, durationMin: 45, status: 'scheduled' },
    ]);
  });

  it('keeps the uid out of the interview id and room name', async () => {
    const [{ id, roomName }] = await readInterviews(scenario.application);

    expect(`${id} ${roomName}`).not.toContain(scenario.application.profileId);
  });

  it('returns the same interview when repeated', async () => {
    expect(await scenario.acceptSlot(scenario.slot)).toEqual(response);
  });
});

describe('accepting two slots concurrently', () => {
  let scenario;
  let refusalReasons;
  beforeAll(async () => {
    scenario = await createScenario();
    const calls = [scenario.slot, scenario.otherSlot].map(scenario.acceptSlot);
    refusalReasons = await Promise.all(calls.map(getRefusalReason));
  });

  it('refuses one call', () => {
    expect(refusalReasons.filter(Boolean)).toEqual(['slot-unavailable']);
  });

  it('leaves one accepted slot', async () => {
    expect((await readSlotStatuses(scenario.slot, scenario.otherSlot)).sort()).toEqual(['accepted', 'declined']);
  });

  it('creates one interview', async () => {
    expect(await readInterviews(scenario.application)).toHaveLength(1);
  });
});

it.each([
  ['a started slot', 'slot-expired', { slotFields: { startAt: Date.now() - MINUTE_MS } }],
  ['a cancelled slot', 'slot-unavailable', { slotFields: { status: 'cancelled' } }],
  ['a declined slot', 'slot-unavailable', { slotFields: { status: 'declined' } }],
  ['a malformed slot', 'slot-not-found', { slotFields: { durationMin: 'long' } }],
  ['a withdrawn application', 'application-not-shortlisted', { applicationStatus: 'withdrawn' }],
  ['a rejected application', 'application-not-shortlisted', { applicationStatus: 'rejected' }],
  ['a second slot in one round', 'application-not-shortlisted', { applicationStatus: 'interview_scheduled' }],
])('acceptSlot refuses %s with %s', async (_, expected, options) => {
  const { acceptSlot, slot } = await createScenario(options);

  expect(await getRefusalReason(acceptSlot(slot))).toBe(expected);
});

it.each(['acceptSlot', 'declineSlot'])("%s refuses another candidate's slot", async (name) => {
  const { slot } = await createScenario();
  const { callFunction } = await connectClient(await createCandidate());

  expect(await getRefusalReason(callFunction(name, { slotId: slot.id }))).toBe('slot-not-found');
});

it('declineSlot declines only the named slot', async () => {
  const { declineSlot, slot, otherSlot } = await createScenario();

  await declineSlot(slot);

  expect(await readSlotStatuses(slot, otherSlot)).toEqual(['declined', 'proposed']);
});

it.each([
  ['declined', null],
  ['accepted', 'slot-unavailable'],
  ['cancelled', 'slot-unavailable'],
])('declineSlot answers status %s with the refusal reason %s', async (status, expected) => {
  const { declineSlot, slot } = await createScenario({ slotFields: { status } });

  expect(await getRefusalReason(declineSlot(slot))).toBe(expected);
});
