import { z } from 'zod';
import type { AccountStorage } from '../core/accountStorage';
import { getResourceStorageKey } from '../core/resourceCache';

const RECENT_JOB_IDS_KEY = 'recentJobIds';
const MAX_STORED_JOB_COUNT = 50;

export function getJobResourceKey(jobId: string): string {
  return `job/${jobId}`;
}

/** Removes the stored copies of the least recently opened jobs beyond `MAX_STORED_JOB_COUNT`. */
export async function recordOpenedJob(storage: AccountStorage, jobId: string): Promise<void> {
  const jobIds = [...new Set([jobId, ...(storage.read(RECENT_JOB_IDS_KEY, z.array(z.string())) ?? [])])];
  const evictedJobIds = jobIds.splice(MAX_STORED_JOB_COUNT);
  await storage.write(RECENT_JOB_IDS_KEY, jobIds);
  await storage.remove(evictedJobIds.map((evictedJobId) => getResourceStorageKey(getJobResourceKey(evictedJobId))));
}
