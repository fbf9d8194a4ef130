import { createMemoryStorage } from '../../../tests/support/memoryStorage';
import { openAccountStorage } from '../core/accountStorage';
import { recordOpenedJob } from './recentJobs';

const FIFTY_JOB_IDS = Array.from({ length: 50 }, (_, index) => `job-${index}`);

async function findEvictedJobIds(openedJobIds) {
  const storage = await openAccountStorage({ storage: createMemoryStorage() }, 'candidate');
  for (const jobId of openedJobIds) {
    await recordOpenedJob(storage, jobId);
    await storage.write(`cache/job/${jobId}`, {});
  }
  return openedJobIds.filter((jobId) => !storage.listKeys().includes(`cache/job/${jobId}`));
}

describe('recordOpenedJob', () => {
  it('removes the oldest copy when a 51st job is opened', async () => {
    expect(await findEvictedJobIds([...FIFTY_JOB_IDS, 'job-50'])).toEqual(['job-0']);
  });

  it('counts a reopened job as recent', async () => {
    expect(await findEvictedJobIds([...FIFTY_JOB_IDS, 'job-0', 'job-50'])).toEqual(['job-1']);
  });
});
