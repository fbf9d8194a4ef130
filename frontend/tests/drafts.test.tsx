import { act, renderHook } from '@testing-library/react-native';
import { AccountContext } from '../src/contexts/AccountContext';
import { useFormDraft } from '../src/data/drafts';
import { createMemoryStorage } from './support/memoryStorage';
import { openTestQueue } from './support/openTestQueue';

jest.mock('../src/data/core/useResource', () => ({ useResource: () => ({ data: [] }) }));

const ROLE_EDIT = {
  writes: [{ type: 'merge', path: 'profiles/maya', fields: { experience: {} } }],
  refusalNotice: { title: 'Not saved', reason: 'Invalid' },
  draft: { key: 'role', fields: { role: 'Buyer', description: 'Sourcing.' } },
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("keeps a refused edit's text when an earlier autosave is due before the form renders it", async () => {
  let settleCommit;
  const server = {
    commitWrites: () => new Promise((resolve) => (settleCommit = resolve)),
    readDocument: async () => null,
  };
  const queue = await openTestQueue(createMemoryStorage(), server);
  await queue.enqueue(ROLE_EDIT);
  const account = { uid: 'maya', queue };
  const wrapper = ({ children }) => <AccountContext value={account}>{children}</AccountContext>;
  const { result } = renderHook(() => useFormDraft('role'), { wrapper });
  result.current.saveDraft({ role: 'Senior Buyer' });

  // `act` defers the render until after the autosave delay.
  await act(async () => {
    settleCommit('refused');
    await jest.advanceTimersByTimeAsync(600);
  });

  expect(result.current.refusedFields).toEqual({ role: 'Buyer', description: 'Sourcing.' });
});
