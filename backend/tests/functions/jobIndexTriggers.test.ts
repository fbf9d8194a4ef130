import { buildCompany, buildJob, createJob, getAdminFirestore, writeRecord } from '@rolelight/dev/src/fixtures';
import { decodeCompanySummary, decodeJobSummary, getShardId } from '@rolelight/domain';
import { waitForDocument } from '../support/documents';

const waitForShard = (recordId, predicate) => waitForDocument(`jobIndex/${getShardId(recordId)}`, predicate);

it('indexJob adds a new job', async () => {
  const { id } = await writeRecord('jobs', buildJob({ title: 'Hydrologist' }));

  const { jobs } = await waitForShard(id, (shard) => shard?.jobs[id]);

  expect(decodeJobSummary(id, jobs[id]).title).toBe('Hydrologist');
});

it('indexJob removes a deleted job', async () => {
  const { id } = await createJob();

  await getAdminFirestore().doc(`jobs/${id}`).delete();

  expect((await waitForShard(id, ({ jobs }) => !jobs[id])).jobs).not.toHaveProperty(id);
});

it('indexCompany adds a new company', async () => {
  const { id } = await writeRecord('companies', buildCompany({ name: 'Fernhill' }));

  const { companies } = await waitForShard(id, (shard) => shard?.companies[id]);

  expect(decodeCompanySummary(id, companies[id]).name).toBe('Fernhill');
});
