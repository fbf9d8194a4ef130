import { buildJob } from '../../../../domain/tests/jobBuilders';
import { readStoredJobIndex, storeJobIndex } from './jobIndexStorage';

const INDEX = ['0', '1'].map((id) => ({
  id,
  revision: 1,
  updatedAt: 100,
  jobs: [buildJob({ id: `job-${id}`, primarySkills: ['Go'] })],
  companies: [{ id: `company-${id}`, name: 'Kestrel Pay', logoUrl: null }],
}));

function createServices(maxKeyCount = Infinity) {
  const valuesByKey = new Map();
  const storage = {
    multiGet: async (keys) => keys.map((key) => [key, valuesByKey.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key)),
    async setItem(key, value) {
      if (valuesByKey.size >= maxKeyCount) throw new Error('database or disk is full');
      valuesByKey.set(key, value);
    },
  };
  return { valuesByKey, storage, crashReporter: { reportError: jest.fn() } };
}

describe('job index storage', () => {
  it('reads back what it stored', async () => {
    const services = createServices();
    await storeJobIndex(services, INDEX, []);

    expect(await readStoredJobIndex(services)).toEqual(INDEX);
  });

  it('writes only the shards that changed', async () => {
    const services = createServices();

    await storeJobIndex(services, INDEX, [INDEX[0]]);

    expect([...services.valuesByKey.keys()]).toEqual(['jobIndex/1']);
  });

  it('removes a shard that left the index', async () => {
    const services = createServices();
    await storeJobIndex(services, INDEX, []);

    await storeJobIndex(services, [INDEX[1]], INDEX);

    expect([...services.valuesByKey.keys()]).toEqual(['jobIndex/1']);
  });

  it.each([
    ['is truncated', (json) => json.slice(0, 40)],
    ['has another format version', (json) => json.replace('"version":1', '"version":0')],
  ])('leaves out a shard that %s', async (_, corruptJson) => {
    const services = createServices();
    await storeJobIndex(services, INDEX, []);
    services.valuesByKey.set('jobIndex/0', corruptJson(services.valuesByKey.get('jobIndex/0')));

    expect(await readStoredJobIndex(services)).toEqual([INDEX[1]]);
  });

  it('reads unreadable storage as an empty index', async () => {
    const services = createServices();
    services.storage.multiGet = () => Promise.reject(new Error('row too big'));

    expect(await readStoredJobIndex(services)).toEqual([]);
  });

  it('releases the space it took when storage fills up', async () => {
    const services = createServices(1);

    await storeJobIndex(services, INDEX, []);

    expect(services.valuesByKey.size).toBe(0);
  });
});
