import { createCandidate, writeRecord } from '@rolelight/dev/src/fixtures';
import { connectClient, getRefusalReason } from '../support/callables';

it.each(['acceptSlot', 'declineSlot', 'completeInterview', 'deleteAccount', 'getServerTime'])(
  '%s refuses a signed-out caller',
  async (name) => {
    const { callFunction } = await connectClient();

    expect(await getRefusalReason(callFunction(name))).toBe('unauthenticated');
  },
);

it.each([null, {}, { slotId: 1 }, { slotId: '' }, { slotId: 'slot/notes/note' }])(
  'a callable refuses the request %j',
  async (request) => {
    const { callFunction } = await connectClient(await createCandidate());

    expect(await getRefusalReason(callFunction('acceptSlot', request))).toBe('invalid-request');
  },
);

it('a callable refuses an account with a deletion marker', async () => {
  const candidate = await createCandidate();
  const { callFunction } = await connectClient(candidate);
  await writeRecord('accountDeletions', { id: candidate.uid, expiresAt: null });

  expect(await getRefusalReason(callFunction('acceptSlot', { slotId: 'slot' }))).toBe('account-deleted');
});

it('getServerTime returns the time of the call in epoch milliseconds', async () => {
  const { callFunction } = await connectClient(await createCandidate());
  const sentAt = Date.now();

  const { serverTime } = await callFunction('getServerTime');

  expect(serverTime).toBeGreaterThanOrEqual(sentAt);
  expect(serverTime).toBeLessThanOrEqual(Date.now());
});
