import { buildCatalogue, JOB_INDEX_SHARD_IDS, memoizeFunction } from '@rolelight/domain';
import type { Catalogue, Company, JobSummary } from '@rolelight/domain';

export interface DecodedShard {
  id: string;
  revision: number;
  updatedAt: number;
  jobs: JobSummary[];
  companies: Company[];
}

/** The device's copy of the job index. A shard that the server has never written is absent. */
export type JobIndex = readonly DecodedShard[];

/** Each method rejects when the server is unreachable, so that a failed read is never taken for an empty index. */
export interface JobIndexServer {
  fetchShardsUpdatedAfter(time: number): Promise<DecodedShard[]>;
  fetchShardsById(shardIds: readonly string[]): Promise<DecodedShard[]>;
  fetchRevisionSum(): Promise<number>;
}

function sumRevisions(index: JobIndex): number {
  return index.reduce((sum, shard) => sum + shard.revision, 0);
}

function hasShard(index: JobIndex, shardId: string): boolean {
  return index.some((shard) => shard.id === shardId);
}

function mergeShards(index: JobIndex, newShards: JobIndex): JobIndex {
  if (newShards.length === 0) return index;
  return [...index.filter((shard) => !hasShard(newShards, shard.id)), ...newShards];
}

/** Downloads what `localIndex` lacks. When nothing changed it costs two reads and returns `localIndex` itself. */
export async function syncJobIndex(server: JobIndexServer, localIndex: JobIndex): Promise<JobIndex> {
  if (localIndex.length === 0) return server.fetchShardsUpdatedAfter(0);

  const [changedShards, revisionSum] = await Promise.all([
    server.fetchShardsUpdatedAfter(Math.max(...localIndex.map((shard) => shard.updatedAt))),
    server.fetchRevisionSum(),
  ]);
  const updatedIndex = mergeShards(localIndex, changedShards);
  if (sumRevisions(updatedIndex) === revisionSum) return updatedIndex;

  // Storage lost a shard, or the index changed between the two reads above.
  const absentShardIds = JOB_INDEX_SHARD_IDS.filter((shardId) => !hasShard(updatedIndex, shardId));
  const completedIndex = mergeShards(updatedIndex, await server.fetchShardsById(absentShardIds));
  if (sumRevisions(completedIndex) === (await server.fetchRevisionSum())) return completedIndex;

  // A shard was committed after another one that has a later `updatedAt`.
  return server.fetchShardsUpdatedAfter(0);
}

export const getCatalogue = memoizeFunction(
  (index: JobIndex): Catalogue =>
    buildCatalogue(
      index.flatMap((shard) => shard.jobs),
      index.flatMap((shard) => shard.companies),
    ),
  new WeakMap(),
);
