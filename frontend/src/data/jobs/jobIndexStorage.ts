import { buildJobRow, buildJobSummary, JOB_INDEX_SHARD_IDS, splitIntoChunks } from '@rolelight/domain';
import type { Company, JobRow } from '@rolelight/domain';
import { z } from 'zod';
import type { CoreServices } from '../../services/core/types';
import type { DecodedShard, JobIndex } from './jobIndexSync';

type StorageServices = Pick<CoreServices, 'storage' | 'crashReporter'>;

/** A shard with another version reads as absent and is downloaded again. */
const FORMAT_VERSION = 1;

const SHARD_COUNT_PER_READ = 8;

// The entries were validated on download. Validating each again would slow every launch.
const storedShardSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  id: z.string(),
  revision: z.number(),
  updatedAt: z.number(),
  jobs: z.custom<{ id: string; row: JobRow }[]>(Array.isArray),
  companies: z.custom<Company[]>(Array.isArray),
});

// Open jobs are the same for every account, so the keys have no uid and outlast a sign-out.
function getStorageKey(shardId: string): string {
  return `jobIndex/${shardId}`;
}

function serializeShard(shard: DecodedShard): string {
  const jobs = shard.jobs.map((job) => ({ id: job.id, row: buildJobRow(job) }));
  return JSON.stringify({ ...shard, version: FORMAT_VERSION, jobs });
}

function parseShard(json: string): DecodedShard {
  const { id, revision, updatedAt, jobs, companies } = storedShardSchema.parse(JSON.parse(json));
  return { id, revision, updatedAt, jobs: jobs.map((job) => buildJobSummary(job.id, job.row)), companies };
}

async function readShards({ storage, crashReporter }: StorageServices, shardIds: string[]): Promise<JobIndex> {
  const entries = await storage.multiGet(shardIds.map(getStorageKey)).catch((error: unknown) => {
    crashReporter.reportError(error);
    return [];
  });
  return entries.flatMap(([key, json]) => {
    try {
      return json === null ? [] : [parseShard(json)];
    } catch (cause) {
      crashReporter.reportError(new Error(`stored value for key ${key} is corrupt`, { cause }));
      return [];
    }
  });
}

/** Never rejects: a corrupt or unreadable shard is left out. */
export async function readStoredJobIndex(services: StorageServices): Promise<JobIndex> {
  const shards: DecodedShard[] = [];
  for (const shardIds of splitIntoChunks(JOB_INDEX_SHARD_IDS, SHARD_COUNT_PER_READ)) {
    // Each chunk is parsed in a task of its own, so that rendering and touch events run in between.
    await new Promise((resolve) => setTimeout(resolve));
    shards.push(...(await readShards(services, shardIds)));
  }
  return shards;
}

/** Stores the difference between `index` and `previousIndex`. Never rejects. */
export async function storeJobIndex(
  { storage, crashReporter }: StorageServices,
  index: JobIndex,
  previousIndex: JobIndex,
): Promise<void> {
  async function removeShards(shards: JobIndex): Promise<void> {
    if (shards.length === 0) return;
    await storage.multiRemove(shards.map((shard) => getStorageKey(shard.id))).catch(crashReporter.reportError);
  }

  await removeShards(previousIndex.filter(({ id }) => !index.some((shard) => shard.id === id)));
  const changedShards = index.filter((shard) => !previousIndex.includes(shard));
  try {
    for (const shard of changedShards) await storage.setItem(getStorageKey(shard.id), serializeShard(shard));
  } catch (error) {
    crashReporter.reportError(error);
    // Storage is full. These shards can be downloaded again, whereas queued edits need the space.
    await removeShards(changedShards);
  }
}
