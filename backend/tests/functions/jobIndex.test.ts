import { buildJob } from '@rolelight/dev/src/fixtures';
import { decodeJobSummary, getShardId, jobIndexShardSchema } from '@rolelight/domain';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { rebuildJobIndex } from '../../src/jobs/rebuildJobIndex';
import { syncIndexEntries } from '../../src/jobs/syncIndexEntries';

// Each test has an empty emulator project without triggers, so it decides when an event is delivered.
let app;
let firestore;
beforeEach(() => {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  app = initializeApp({ projectId }, projectId);
  firestore = getFirestore(app);
});
afterEach(() => deleteApp(app));

const JOB = buildJob({ title: 'Analyst' });

const writeJob = (id, fields = {}) => firestore.doc(`jobs/${id}`).set({ ...JOB, ...fields });
const deliverJobEvent = (id) => syncIndexEntries(firestore, 'jobs', [id]);

async function writeIndexedJob(id, fields = {}) {
  await writeJob(id, fields);
  await deliverJobEvent(id);
}

async function readShards() {
  return (await firestore.collection('jobIndex').get()).docs.map((shard) => jobIndexShardSchema.parse(shard.data()));
}

async function readIndexedTitles() {
  const entries = (await readShards()).flatMap(({ jobs }) => Object.entries(jobs));
  return Object.fromEntries(entries.map(([id, summary]) => [id, decodeJobSummary(id, summary).title]));
}

describe('syncIndexEntries', () => {
  it('updates an edited job', async () => {
    await writeIndexedJob('job');

    await writeIndexedJob('job', { title: 'Senior Analyst' });

    expect(await readIndexedTitles()).toEqual({ job: 'Senior Analyst' });
  });

  it.each([{ status: 'closed' }, { primarySkills: 'SQL' }])('removes a job that changes to %j', async (fields) => {
    await writeIndexedJob('job');

    await writeIndexedJob('job', fields);

    expect(await readIndexedTitles()).toEqual({});
  });

  it('does not read the dots of an id as a field path', async () => {
    await writeIndexedJob('example.com-17');

    expect(await readIndexedTitles()).toEqual({ 'example.com-17': 'Analyst' });
  });

  it('advances revision and updatedAt on a change', async () => {
    await writeIndexedJob('job');
    const [previousShard] = await readShards();

    await writeIndexedJob('job', { status: 'closed' });

    const [shard] = await readShards();
    expect(shard.revision).toBe(2);
    expect(shard.updatedAt).toBeGreaterThan(previousShard.updatedAt);
  });

  it('does not write the shard when the summary is unchanged', async () => {
    await writeIndexedJob('job');
    const previousShards = await readShards();

    await writeIndexedJob('job', { description: 'Reworded.' });

    expect(await readShards()).toEqual(previousShards);
  });

  it('keeps every entry of concurrent events in one new shard', async () => {
    const ids = Array.from({ length: 2000 }, (_, index) => `job-${index}`).filter((id) => getShardId(id) === '0');

    await Promise.all(ids.slice(0, 5).map((id) => writeIndexedJob(id)));

    expect(Object.keys(await readIndexedTitles())).toHaveLength(5);
  });

  it('ends at the last write when events of one job overlap its edits', async () => {
    const deliveries = [];
    for (const title of ['First', 'Second', 'First', 'Last']) {
      await writeJob('job', { title });
      deliveries.push(deliverJobEvent('job'), deliverJobEvent('job'));
    }
    await Promise.all(deliveries);

    expect(await readIndexedTitles()).toEqual({ job: 'Last' });
  });
});

describe('rebuildJobIndex', () => {
  it('repairs missing, outdated and orphaned entries', async () => {
    await writeIndexedJob('outdated');
    await writeIndexedJob('orphaned');
    await writeJob('missing');
    await writeJob('outdated', { title: 'Senior Analyst' });
    await firestore.doc('jobs/orphaned').delete();

    await rebuildJobIndex(firestore);

    expect(await readIndexedTitles()).toEqual({ missing: 'Analyst', outdated: 'Senior Analyst' });
  });

  it('adds a company without clearing the jobs of its shard', async () => {
    await writeIndexedJob('record');
    await firestore.doc('companies/record').set({ name: 'Fernhill' });

    await rebuildJobIndex(firestore);

    expect(await readShards()).toMatchObject([
      { jobs: { record: expect.any(String) }, companies: { record: '["Fernhill",null]' }, revision: 2 },
    ]);
  });

  it('does not write a correct index', async () => {
    await writeIndexedJob('job');
    const previousShards = await readShards();

    await rebuildJobIndex(firestore);

    expect(await readShards()).toEqual(previousShards);
  });
});
