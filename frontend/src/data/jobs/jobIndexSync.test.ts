import { JOB_INDEX_SHARD_IDS } from '@rolelight/domain';
import { syncJobIndex } from './jobIndexSync';

const FULL_INDEX = JOB_INDEX_SHARD_IDS.map((id) => ({ id, revision: 1, updatedAt: 100, jobs: [], companies: [] }));

function replaceShard(index, shardId, fields) {
  return index.map((shard) => (shard.id === shardId ? { ...shard, ...fields } : shard));
}

/** Counts reads as Firestore bills them: one per document, and at least one per query. */
function createServer(shards) {
  function readShards(isSelected) {
    const selectedShards = shards.filter(isSelected);
    server.readCount += Math.max(1, selectedShards.length);
    server.downloadedIds.push(...selectedShards.map(({ id }) => id));
    return selectedShards;
  }
  const server = {
    readCount: 0,
    downloadedIds: [],
    fetchShardsUpdatedAfter: async (time) => readShards(({ updatedAt }) => updatedAt > time),
    fetchShardsById: async (shardIds) => readShards(({ id }) => shardIds.includes(id)),
    async fetchRevisionSum() {
      server.readCount += 1;
      return shards.reduce((sum, { revision }) => sum + revision, 0);
    },
  };
  return server;
}

describe('syncJobIndex', () => {
  it('loads the whole index in 64 reads', async () => {
    const server = createServer(FULL_INDEX);

    expect(await syncJobIndex(server, [])).toEqual(FULL_INDEX);
    expect(server.readCount).toBe(64);
  });

  it('confirms an unchanged index in 2 reads', async () => {
    const server = createServer(FULL_INDEX);

    expect(await syncJobIndex(server, FULL_INDEX)).toBe(FULL_INDEX);
    expect(server.readCount).toBe(2);
  });

  it('downloads only the changed shard', async () => {
    const server = createServer(replaceShard(FULL_INDEX, '7', { revision: 2, updatedAt: 101 }));

    await syncJobIndex(server, FULL_INDEX);

    expect(server.downloadedIds).toEqual(['7']);
  });

  it('downloads only the shard that the device lost', async () => {
    const server = createServer(FULL_INDEX);

    await syncJobIndex(server, FULL_INDEX.slice(1));

    expect(server.downloadedIds).toEqual(['0']);
  });

  it('finds a change that was committed with an earlier timestamp', async () => {
    const serverIndex = replaceShard(FULL_INDEX, '7', { revision: 2, updatedAt: 99 });

    expect(await syncJobIndex(createServer(serverIndex), FULL_INDEX)).toEqual(serverIndex);
  });

  it('drops a shard that the server no longer has', async () => {
    expect(await syncJobIndex(createServer(FULL_INDEX.slice(1)), FULL_INDEX)).toHaveLength(63);
  });
});
