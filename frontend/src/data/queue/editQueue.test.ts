import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { openTestQueue } from '../../../tests/support/openTestQueue';

const refusalNotice = { title: 'Not saved', reason: 'Invalid' };
const cityEdit = { writes: [{ type: 'merge', path: 'profiles/maya', fields: { city: 'Oslo' } }], refusalNotice };

function createServer(outcome = 'accepted') {
  return { commitWrites: jest.fn(async () => outcome), readDocument: async () => null };
}

function createFullStorage(storage) {
  return { ...storage, setItem: () => Promise.reject(new Error('SQLITE_FULL')) };
}

function buildAutosaveEdit(fields) {
  return { ...cityEdit, refusalNotice: null, draft: { key: 'basics', fields } };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('sends nothing while offline', async () => {
  const server = createServer();
  const queue = await openTestQueue(createMemoryStorage(), server, true);

  await queue.enqueue(cityEdit);

  expect(server.commitWrites).not.toHaveBeenCalled();
});

it('doubles the retry delay after each transient error', async () => {
  const startTime = Date.now();
  const attemptTimes = [];
  const server = createServer();
  server.commitWrites.mockImplementation(async () => {
    attemptTimes.push(Date.now() - startTime);
    throw new Error('unavailable');
  });
  const queue = await openTestQueue(createMemoryStorage(), server);

  await queue.enqueue(cityEdit);
  await jest.advanceTimersByTimeAsync(8000);

  expect(attemptTimes).toEqual([0, 1000, 3000, 7000]);
});

it('keeps only the latest autosave of a form', async () => {
  const queue = await openTestQueue(createMemoryStorage(), createServer(), true);

  await queue.enqueue(buildAutosaveEdit({ city: 'Os' }));
  await queue.enqueue(buildAutosaveEdit({ city: 'Oslo' }));

  expect(queue.store.getState().pendingEdits).toMatchObject([{ draft: { fields: { city: 'Oslo' } } }]);
});

it('keeps the draft of a refused edit after its notice is dismissed', async () => {
  const queue = await openTestQueue(createMemoryStorage(), createServer('refused'));
  await queue.enqueue({ ...cityEdit, draft: { key: 'basics', fields: { city: 'Oslo' } } });
  await jest.advanceTimersByTimeAsync(0);

  await queue.dismissRefusal(queue.store.getState().refusedEdits[0].id);

  expect(queue.store.getState().refusedEdits).toMatchObject([
    { refusalNotice: null, draft: { fields: { city: 'Oslo' } } },
  ]);
});

it.each([
  ['refused edit', refusalNotice],
  ['autosave', null],
])('keeps the text of a refused edit together with that of a later %s', async (_description, laterNotice) => {
  const storage = createMemoryStorage();
  const offlineQueue = await openTestQueue(storage, createServer(), true);
  await offlineQueue.enqueue({ ...cityEdit, draft: { key: 'basics', fields: { city: 'Os', headline: 'Engineer' } } });
  await offlineQueue.enqueue({ ...buildAutosaveEdit({ city: 'Oslo' }), refusalNotice: laterNotice });

  const queue = await openTestQueue(storage, createServer('refused'));
  await queue.flush();

  const drafts = queue.store.getState().refusedEdits.flatMap((edit) => edit.draft ?? []);
  expect(drafts).toEqual([{ key: 'basics', fields: { city: 'Oslo', headline: 'Engineer' } }]);
});

it('sends an edit that a full device could not store', async () => {
  const server = createServer();
  const queue = await openTestQueue(createFullStorage(createMemoryStorage()), server);

  await queue.enqueue(cityEdit);

  expect(server.commitWrites).toHaveBeenCalledWith(cityEdit.writes);
});

it('does not replay an accepted edit after the device became full', async () => {
  const storage = createMemoryStorage();
  await (await openTestQueue(storage, createServer(), true)).enqueue(cityEdit);
  await (await openTestQueue(createFullStorage(storage), createServer())).flush();

  const restartedQueue = await openTestQueue(storage, createServer());

  expect(restartedQueue.store.getState().pendingEdits).toEqual([]);
});
