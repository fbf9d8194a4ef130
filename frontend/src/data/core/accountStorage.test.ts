import { z } from 'zod';
import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { openAccountStorage } from './accountStorage';

function createServices() {
  return { storage: createMemoryStorage(), crashReporter: { reportError: jest.fn() } };
}

it('stores a value under the account with format version 1', async () => {
  const services = createServices();

  await (await openAccountStorage(services, 'maya')).write('city', 'Oslo');

  expect(await services.storage.getItem('account/maya/city')).toBe('{"version":1,"value":"Oslo"}');
});

it("does not read another account's value", async () => {
  const services = createServices();
  await (await openAccountStorage(services, 'maya')).write('city', 'Oslo');

  const storage = await openAccountStorage(services, 'may');

  expect(storage.listKeys()).toEqual([]);
});

it.each([
  ['truncated JSON', '{"version":1,"val'],
  ['a value of another type', '{"version":1,"value":7}'],
  ['an unknown format version', '{"version":2,"value":"Oslo"}'],
])('reads %s as absent', async (_description, json) => {
  const services = createServices();
  await services.storage.setItem('account/maya/city', json);

  const storage = await openAccountStorage(services, 'maya');

  expect(storage.read('city', z.string())).toBeUndefined();
});

it('ignores a write after it is closed', async () => {
  const services = createServices();
  const storage = await openAccountStorage(services, 'maya');

  storage.close();
  await storage.write('city', 'Oslo');

  expect(await services.storage.getAllKeys()).toEqual([]);
});
