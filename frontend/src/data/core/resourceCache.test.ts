import { QueryObserver } from '@tanstack/react-query';
import { z } from 'zod';
import { createStore } from 'zustand';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { openAccountStorage } from './accountStorage';
import { defineDocumentResource } from './resource';
import { createResourceCache } from './resourceCache';

async function observeResource() {
  const crashReporter = { reportError() {} };
  const storage = await openAccountStorage({ storage: createMemoryStorage(), crashReporter }, 'maya');
  const connection = { store: createStore(() => ({ isOffline: false })), recordSync() {}, restart: jest.fn() };
  const cache = createResourceCache({ uid: 'maya', crashReporter }, storage, connection);
  const listeners = [];
  const resource = {
    ...defineDocumentResource({
      key: 'profile',
      schema: z.object({ city: z.string() }),
      getPath: () => 'profiles/maya',
    }),
    createListener: () => (onValue, onError) => {
      listeners.push({ onValue, onError });
      return () => {};
    },
  };
  const observer = new QueryObserver(cache.queryClient, cache.getQueryOptions(resource));
  const stopObserving = observer.subscribe(() => {});
  return { cache, connection, listeners, observer, stopObserving };
}

/** Observes a profile whose listener reports the city `Berlin` and then fails. */
async function observeFailingResource() {
  const observation = await observeResource();
  observation.listeners[0].onValue({ city: 'Berlin' });
  await jest.advanceTimersByTimeAsync(0);
  observation.listeners[0].onError(new Error('resource-exhausted'));
  return observation;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('restarts the connection when an unloaded resource is retried offline', async () => {
  const { connection, observer } = await observeResource();
  connection.store.setState({ isOffline: true });
  await jest.advanceTimersByTimeAsync(0);

  await observer.refetch();

  expect(connection.restart).toHaveBeenCalledTimes(1);
});

it('follows the server again 30 s after a listener failed', async () => {
  const { listeners, observer } = await observeFailingResource();

  await jest.advanceTimersByTimeAsync(30_000);
  listeners[1].onValue({ city: 'Oslo' });

  expect(observer.getCurrentResult().data).toEqual({ city: 'Oslo' });
});

it('does not restart a failed listener that has no observer', async () => {
  const { listeners, stopObserving } = await observeFailingResource();

  stopObserving();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(listeners).toHaveLength(1);
});

it('keeps an edit that is accepted after the listener failed', async () => {
  const { cache, observer } = await observeFailingResource();

  cache.commitEdit({ writes: [{ type: 'merge', path: 'profiles/maya', fields: { city: 'Oslo' } }] });

  expect(observer.getCurrentResult().data).toEqual({ city: 'Oslo' });
});
